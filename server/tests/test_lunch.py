async def test_confirmed_payment_clears_the_debt_of_a_settled_lunch(office):
    anna, ben = office.anna, office.ben
    await office.create_settled_order(anna, {anna: 1000, ben: 800}, deliveryFeeCents=200)
    [request] = await anna.post(f"{office.path}/payment-requests", {"debtorIds": [ben.id]})

    await ben.put(f"/payment-requests/{request['id']}/status", {"status": "marked_paid", "amountCents": 900})
    await anna.put(f"/payment-requests/{request['id']}/status", {"status": "confirmed"})

    assert await office.get_balances(anna) == {}
