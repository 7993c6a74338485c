import pytest
from alembic import command

from behalfly.migrations.runner import create_alembic_config
from dev.databases import create_temporary_database
from dev.seed.runner import seed_database
from tests.support.records import read_all_records

RELEASED_REVISIONS = ["0010", "0011"]


def test_schema_matches_the_models_after_a_downgrade_and_an_upgrade():
    with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)
        command.downgrade(config, "base")
        command.upgrade(config, "head")

        # Raises if the schema and the models differ.
        command.check(config)


@pytest.mark.parametrize("released_revision", RELEASED_REVISIONS)
async def test_upgrade_from_a_release_keeps_every_record(released_revision, tmp_path):
    with create_temporary_database() as database_url:
        await seed_database(database_url, tmp_path.as_uri())
        config = create_alembic_config(database_url)
        command.downgrade(config, released_revision)
        released_records = read_all_records(database_url)
        del released_records["alembic_version"]

        command.upgrade(config, "head")

        assert released_records["messages"]
        assert read_all_records(database_url).items() >= released_records.items()
