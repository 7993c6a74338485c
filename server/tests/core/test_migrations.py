from alembic import command

from behalfly.migrations.runner import create_alembic_config
from dev.databases import create_temporary_database


def test_schema_matches_the_models_after_a_downgrade_and_an_upgrade():
    with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)
        command.downgrade(config, "base")
        command.upgrade(config, "head")

        # Raises if the schema and the models differ.
        command.check(config)
