"""Serves Today, which every open app polls, with one query while the group is unchanged."""

import asyncio
import gzip
from dataclasses import dataclass
from datetime import date
from importlib.metadata import version
from uuid import UUID
from weakref import WeakValueDictionary

from cachetools import LRUCache
from sqlalchemy import bindparam, select

from noonish.dependencies import Services
from noonish.groups.access import GroupAuthorizer, build_not_found_error
from noonish.groups.models import Group, Membership, MembershipStatus, get_local_date
from noonish.today.service import build_today

MAX_CACHE_BYTES = 32 * 1024 * 1024
# Part of the ETag, because an upgrade can change the fields of an unchanged Today.
SERVER_VERSION = version("noonish")

# Built once, because building a statement takes about as long as running this one.
_REVISION_QUERY = (
    select(Group.revision, Group.timezone)
    .join(Membership)
    .where(
        Group.id == bindparam("group_id"),
        Membership.user_id == bindparam("user_id"),
        Membership.status == MembershipStatus.ACTIVE,
    )
)


@dataclass(frozen=True)
class TodayPayload:
    etag: str
    content: bytes
    gzip_content: bytes

    @property
    def byte_count(self) -> int:
        return len(self.content) + len(self.gzip_content)


_payloads_by_group: LRUCache[UUID, TodayPayload] = LRUCache(MAX_CACHE_BYTES, lambda payload: payload.byte_count)
_locks_by_group: WeakValueDictionary[UUID, asyncio.Lock] = WeakValueDictionary()


async def get_current_etag(services: Services, group_id: UUID, user_id: UUID) -> str:
    """Check that user_id is an active member, and return the ETag of the group's Today."""
    async with services.database.autocommit_engine.connect() as connection:
        row = (await connection.execute(_REVISION_QUERY, {"group_id": group_id, "user_id": user_id})).first()
    if row is None:
        raise build_not_found_error()
    revision, timezone = row
    return _build_etag(revision, get_local_date(services.clock(), timezone))


async def get_payload(services: Services, group_id: UUID, user_id: UUID, etag: str) -> TodayPayload:
    # Concurrent misses wait for one build. Otherwise every member would start one after a restart.
    async with _locks_by_group.setdefault(group_id, asyncio.Lock()):
        payload = _payloads_by_group.get(group_id)
        if payload is None or payload.etag != etag:
            payload = await _build_payload(services, group_id, user_id)
            if payload.byte_count <= _payloads_by_group.maxsize:
                _payloads_by_group[group_id] = payload
        return payload


async def _build_payload(services: Services, group_id: UUID, user_id: UUID) -> TodayPayload:
    # One snapshot for the revision and the content, so that an ETag never labels other content.
    async with services.database.snapshot_session_factory() as session:
        today = await build_today(await GroupAuthorizer(session, user_id, services.clock).authorize_read(group_id))
    content = today.model_dump_json(by_alias=True).encode()
    return TodayPayload(_build_etag(today.revision, today.date), content, gzip.compress(content, compresslevel=6))


def _build_etag(revision: int, local_date: date) -> str:
    return f'"{revision}-{local_date}-{SERVER_VERSION}"'
