from dev.seed.context import SeedContext


async def seed_attendance(context: SeedContext) -> None:
    pass
