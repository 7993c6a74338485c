"""The production entry of `celery --app behalfly.worker worker` and `... beat`."""

from behalfly.core.database import create_engine, create_session_factory
from behalfly.gateways import WorkerGateways
from behalfly.gateways.apns import ApnsGateway
from behalfly.gateways.fcm import FcmGateway
from behalfly.gateways.object_storage import ObjectStorage
from behalfly.gateways.push import DevicePlatform, PushGateway
from behalfly.gateways.smtp import SmtpMailer
from behalfly.jobs.celery_app import create_celery_app
from behalfly.jobs.periodic import list_periodic_jobs
from behalfly.jobs.settings import WorkerSettings

settings = WorkerSettings()

push_by_platform: dict[DevicePlatform, PushGateway] = {}
if settings.apns:
    push_by_platform[DevicePlatform.IOS] = ApnsGateway(settings.apns)
if settings.fcm:
    push_by_platform[DevicePlatform.ANDROID] = FcmGateway(settings.fcm)

gateways = WorkerGateways(
    storage=ObjectStorage(settings.storage_url),
    mailer=SmtpMailer(settings.smtp_url, settings.mail_from),
    push_by_platform=push_by_platform,
)
session_factory = create_session_factory(create_engine(settings.database_url))
app = create_celery_app(settings.broker_url, list_periodic_jobs(session_factory, gateways))
# Without these, a connection to a Redis host that has vanished blocks beat for many minutes.
app.conf.broker_transport_options = {"socket_connect_timeout": 5, "socket_timeout": 10}
