"""Delays that keep thousands of apps from sending their requests at the same instant."""

import random
import time

# Each interval is several times the CPU time of one app's requests.
REFETCH_INTERVAL_MS = 100
BROADCAST_INTERVAL_MS = 20
# The time that a mass reconnection gets before the delayed refetches start.
RECONNECTION_PERIOD_MS = 60_000
# A burst of 10 reconnections is not a mass reconnection.
MAX_UNDELAYED_BACKLOG_MS = 1000


def choose_broadcast_delay_ms(socket_count: int) -> int:
    return random.randint(0, socket_count * BROADCAST_INTERVAL_MS)


class RefetchSchedule:
    """Spaces out the refetches of reconnected apps whose missed events can be replayed."""

    def __init__(self) -> None:
        self._next_free_time_ms = 0

    def reserve_delay_ms(self) -> int:
        """Return 0, unless apps are reconnecting faster than one per REFETCH_INTERVAL_MS."""
        now_ms = round(time.monotonic() * 1000)
        backlog_ms = max(self._next_free_time_ms - now_ms, 0)
        self._next_free_time_ms = now_ms + backlog_ms + REFETCH_INTERVAL_MS
        return 0 if backlog_ms < MAX_UNDELAYED_BACKLOG_MS else RECONNECTION_PERIOD_MS + backlog_ms
