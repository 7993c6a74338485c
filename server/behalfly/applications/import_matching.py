"""Decide which rows of an import the client already has."""

from collections import defaultdict
from collections.abc import Hashable, Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date
from itertools import product
from uuid import UUID

_ANY = object()


@dataclass(frozen=True)
class JobIdentity:
    company_role_key: UUID
    posting_key: UUID | None
    applied_at: date | None
    requisition_key: str | None
    # Only a job board's id identifies a job under another company or role.
    has_board_id: bool = False
    # A link without a posting id may be a careers page, which many applications share.
    has_posting_id: bool = False
    # The keys of the link's label and of an id in the free text of the notes. An earlier import
    # that lacked the link formula or the requisition column has stored these instead.
    label_posting_key: UUID | None = field(default=None, compare=False)
    text_requisition_key: str | None = field(default=None, compare=False)

    @property
    def details(self) -> tuple[UUID | None, date | None, str | None]:
        """The values that distinguish jobs with the same company and role."""
        return self.posting_key, self.applied_at, self.requisition_key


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


def _get_sort_key(job: JobIdentity) -> tuple[int, int, int, date, str]:
    return (
        job.company_role_key.int,
        # A job with fewer details fits more stored jobs, so it is paired later.
        sum(value is None for value in job.details),
        job.posting_key.int if job.posting_key else 0,
        job.applied_at or date.max,
        job.requisition_key or "",
    )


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
    return [(job.company_role_key, *job.details)]


def _list_posting_keys(job: JobIdentity) -> list[Hashable]:
    """Match on any date where an id shows that the posting is the same."""
    if job.has_board_id:
        return [(_ANY, job.posting_key, _ANY, _ANY)]
    if job.has_posting_id:
        requisition_keys = _list_compatible_values(job.requisition_key)
        return [(job.company_role_key, job.posting_key, _ANY, key) for key in requisition_keys]
    if job.posting_key and job.requisition_key:
        return [(job.company_role_key, job.posting_key, _ANY, job.requisition_key)]
    return []


def _list_partial_keys(job: JobIdentity) -> list[Hashable]:
    """Match by company and role where each detail is equal or missing on either side."""
    posting_keys = _list_compatible_values(job.posting_key, job.label_posting_key)
    dates = _list_compatible_values(job.applied_at)
    requisition_keys = _list_compatible_values(job.requisition_key, job.text_requisition_key)
    return list(product([job.company_role_key], posting_keys, dates, requisition_keys))


def _list_compatible_values(value: Hashable, *alternatives: Hashable) -> list[Hashable]:
    return [_ANY] if value is None else [value, *alternatives, None]


class _UnpairedJobs:
    """Stored jobs by (company_role_key, *details), with _ANY as a wildcard."""

    def __init__(self, jobs: Iterable[JobIdentity]) -> None:
        self._indexes_by_key: dict[Hashable, list[int]] = defaultdict(list)
        self._paired_indexes: set[int] = set()
        for index, job in enumerate(jobs):
            keys = product([job.company_role_key], *([value, _ANY] for value in job.details))
            for key in (*keys, (_ANY, job.posting_key, _ANY, _ANY)):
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
