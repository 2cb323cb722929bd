export const limits = {
    amountCents: 1000000,
    quantity: 20,
    nameLength: 120,
    noteLength: 200,
    messageLength: 500,
    dishNumberLength: 10,
    accountHolderLength: 70,
    urlLength: 2000,
    menuItemCount: 1000,
    receiptCount: 5,
    skippedDateCount: 366,
};
