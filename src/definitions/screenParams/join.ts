export type JoinScreenParams = {
    Join: undefined;
    AddGroup: undefined;
    CreateGroup: undefined;
    JoinRequest: {groupId: string};
    InviteConfirmation: undefined;
};
