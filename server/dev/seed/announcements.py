from dev.seed.context import SeedContext


async def seed_announcements(context: SeedContext) -> None:
    pass
