from behalfly.progress.models import WeeklyTarget
from dev.seed.context import SeedContext


async def seed_progress(context: SeedContext) -> None:
    context.session.add(WeeklyTarget(client_id=context.maya.id, application_count=5))
    context.session.add(WeeklyTarget(client_id=context.jonas.id, application_count=4))
