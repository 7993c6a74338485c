from dev.seed.context import SeedContext


async def seed_applications(context: SeedContext) -> None:
    pass
