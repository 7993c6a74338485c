"""Decide which rows of an import the client already has."""

from collections import defaultdict
from collections.abc import Hashable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import product
from uuid import UUID

_ANY = "any"


@dataclass(frozen=True)
class JobIdentity:
    company_role_key: UUID
    posting_key: UUID | None
    applied_at: date | None
    # Only a job board's id identifies a job on its own: another link may be a careers page.
    has_board_id: bool = False


def flag_new_jobs(
    jobs: Sequence[JobIdentity], stored_jobs: Iterable[JobIdentity], *, keep_repeats: bool
) -> list[bool]:
    """Pair each stored job with at most one of `jobs`, best matches first, and flag the rest."""
    # A fixed order makes a second import of the file choose the same pairs.
    unpaired = _UnpairedJobs(sorted(stored_jobs, key=_get_sort_key))
    new_indexes = list(range(len(jobs))) if keep_repeats else _list_first_occurrences(jobs)
    new_indexes.sort(key=lambda index: _get_sort_key(jobs[index]))
    for list_keys in (_list_exact_keys, _list_posting_keys, _list_partial_keys):
        new_indexes = [
            index for index in new_indexes if not unpaired.take_match(list_keys(jobs[index]))
        ]
    new_index_set = set(new_indexes)
    return [index in new_index_set for index in range(len(jobs))]


def _get_sort_key(job: JobIdentity) -> tuple[int, int, date]:
    posting_key = job.posting_key.int if job.posting_key else 0
    return job.company_role_key.int, posting_key, job.applied_at or date.max


def _list_first_occurrences(jobs: Sequence[JobIdentity]) -> list[int]:
    first_indexes: dict[Hashable, int] = {}
    for index, job in enumerate(jobs):
        if job.posting_key is None:
            # Rows without a link may differ in a column that is not imported, such as a location.
            first_indexes[index] = index
        else:
            first_indexes.setdefault(job.posting_key if job.has_board_id else job, index)
    return list(first_indexes.values())


def _list_exact_keys(job: JobIdentity) -> list[Hashable]:
    return [(job.company_role_key, job.posting_key, job.applied_at)]


def _list_posting_keys(job: JobIdentity) -> list[Hashable]:
    name_key = _ANY if job.has_board_id else job.company_role_key
    return [(name_key, job.posting_key, _ANY)] if job.posting_key else []


def _list_partial_keys(job: JobIdentity) -> list[Hashable]:
    """Match by company and role where either link is missing and the dates do not conflict."""
    posting_key = None if job.posting_key else _ANY
    dates = (job.applied_at, None) if job.applied_at else (_ANY,)
    return [(job.company_role_key, posting_key, applied_at) for applied_at in dates]


class _UnpairedJobs:
    """Stored jobs by (company_role_key, posting_key, applied_at), with _ANY as a wildcard."""

    def __init__(self, jobs: Iterable[JobIdentity]) -> None:
        self._indexes_by_key: dict[Hashable, list[int]] = defaultdict(list)
        self._paired_indexes: set[int] = set()
        for index, job in enumerate(jobs):
            name_key, posting_key, applied_at = (
                job.company_role_key,
                job.posting_key,
                job.applied_at,
            )
            keys = product([name_key], [posting_key, _ANY], [applied_at, _ANY])
            for key in (*keys, (_ANY, posting_key, _ANY)):
                self._indexes_by_key[key].append(index)

    def take_match(self, keys: Iterable[Hashable]) -> bool:
        for key in keys:
            candidates = self._indexes_by_key.get(key)
            while candidates:
                index = candidates.pop()
                if index not in self._paired_indexes:
                    self._paired_indexes.add(index)
                    return True
        return False
