import {getPollStep} from '../../src/entities/poll';
import {buildPoll, buildPollOption, buildToday, jonas, mia, priya} from '../../test/factories';

function getStep(user, options) {
    const poll = buildPoll({voteMode: 'multi', options});
    return getPollStep(buildToday({poll}), poll, user.id);
}

function buildOption(voters, volunteer) {
    return buildPollOption({voterIds: voters.map(({id}) => id), volunteerId: volunteer?.id ?? null});
}

test('volunteering for the own choice precedes an option with more votes', () => {
    const option = buildOption([mia]);

    expect(getStep(mia, [buildOption([jonas, priya]), option])).toEqual({type: 'volunteer', option});
});

test('a member whose choice has a volunteer is offered another option that has votes', () => {
    const option = buildOption([priya]);

    expect(getStep(mia, [buildOption([mia], jonas), buildOption([]), option])).toEqual({type: 'volunteer', option});
});

test('a volunteer is not asked to volunteer again', () => {
    const option = buildOption([], mia);

    expect(getStep(mia, [buildOption([priya]), option])).toEqual({type: 'viewMenu', option});
});

test('only an admin is asked to close a complete poll', () => {
    const options = [buildOption([jonas, mia, priya], priya)];

    expect([getStep(jonas, options).type, getStep(mia, options).type]).toEqual(['close', 'viewMenu']);
});

test('an admin is not asked to close while an answer is missing', () => {
    expect(getStep(jonas, [buildOption([jonas, mia], jonas)]).type).toBe('viewMenu');
});

test('an admin is not asked to close while an option with votes has no volunteer', () => {
    expect(getStep(jonas, [buildOption([jonas, mia], jonas), buildOption([priya])]).type).toBe('viewMenu');
});
