from dev.seed.context import SeedContext


async def seed_progress(context: SeedContext) -> None:
    pass
