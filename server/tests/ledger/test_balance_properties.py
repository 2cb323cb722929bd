from collections import Counter
from uuid import UUID

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from noonish.groups.access import GroupContext, lock_group
from noonish.ledger.entries import append_entries, build_entry
from noonish.ledger.models import EntryKind, LedgerEntry, PairBalance
from noonish.limits import MAX_AMOUNT_CENTS

entry_values = st.tuples(
    st.sampled_from(EntryKind), st.permutations(range(3)), st.integers(-MAX_AMOUNT_CENTS, MAX_AMOUNT_CENTS).filter(bool)
)


def sum_entries(entries):
    totals = Counter()
    for entry in entries:
        totals[entry.creditor_id, entry.debtor_id] += entry.amount_cents
        totals[entry.debtor_id, entry.creditor_id] -= entry.amount_cents
    return dict(totals)


# The examples can share the fixtures, because each one's transaction is rolled back.
@settings(max_examples=40, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(batches=st.lists(st.lists(entry_values, max_size=5), min_size=1, max_size=5))
async def test_pair_balances_equal_the_sum_of_the_entries(office, services, batches):
    user_ids = [UUID(member.id) for member in (office.anna, office.ben, office.cara)]
    async with services.database.session_factory() as session:
        context = GroupContext(session, await lock_group(session, UUID(office.group["id"])), services.clock(), None)
        for batch in batches:
            entries = [
                build_entry(kind, user_ids[debtor_index], user_ids[creditor_index], amount_cents)
                for kind, (debtor_index, creditor_index, _), amount_cents in batch
            ]
            await append_entries(context, entries)

        expected_balances = sum_entries(await session.scalars(select(LedgerEntry)))
        balances = await session.scalars(select(PairBalance))
        assert {(row.user_id, row.counterpart_id): row.amount_cents for row in balances} == expected_balances
