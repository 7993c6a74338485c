"""Delays that keep thousands of apps from sending their requests at the same instant."""

import random
import time

# Each interval is several times the CPU time of one app's requests.
REFETCH_INTERVAL_MS = 100
BROADCAST_INTERVAL_MS = 20


def choose_broadcast_delay_ms(socket_count: int) -> int:
    return random.randint(0, socket_count * BROADCAST_INTERVAL_MS)


class RefetchSchedule:
    """Spaces out the refetches of reconnected apps that missed no event."""

    def __init__(self) -> None:
        self._next_free_time_ms = 0

    def reserve_delay_ms(self) -> int:
        """Return the time until the next free interval, which is 0 unless many apps reconnect."""
        now_ms = round(time.monotonic() * 1000)
        refetch_time_ms = max(now_ms, self._next_free_time_ms)
        self._next_free_time_ms = refetch_time_ms + REFETCH_INTERVAL_MS
        return refetch_time_ms - now_ms
