/** Helpers that act on server through its API. */
export function createAlertFixtures(server) {
    let editCount = 0;

    return {
        /** Saves a check-in that was written on localDate, later than any saved before it. */
        async saveCheckIn(member, localDate, { kind = 'daily', ...values } = {}) {
            editCount += 1;
            const updatedAt = new Date(Date.parse(`${localDate}T14:00:00Z`) + editCount);
            const response = await server.as(member).put(`/me/check-ins/${kind}/${localDate}`, {
                mood: 4,
                craving: 2,
                sleepHours: 7,
                updatedAt,
                ...values,
            });
            if (!response.ok) {
                throw new Error(`saveCheckIn failed: ${response.body.detail}`);
            }
            return response.body;
        },

        async listAlerts(staff, query = '') {
            return (await server.as(staff).get(`/alerts?${query}`)).body.items;
        },

        listNotifications(user) {
            return server.ownerDb
                .selectFrom('notifications')
                .select(['kind', 'memberId', 'subjectId'])
                .where('userId', '=', user.id)
                .execute();
        },

        runMissedCheckInJob(time) {
            server.clock.setTime(time);
            return server.runScheduledJob('record_missed_check_ins');
        },
    };
}
