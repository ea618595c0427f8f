import type { FeatureModule } from '../featureModule.ts';
import {
    deleteGratitudeItemRoute,
    deleteJournalEntryRoute,
    listGratitudeItemsRoute,
    listJournalEntriesRoute,
    saveGratitudeItemRoute,
    saveJournalEntryRoute,
    searchJournalEntriesRoute,
} from './routes.ts';

export const journalModule: FeatureModule = {
    routes: [
        listJournalEntriesRoute,
        searchJournalEntriesRoute,
        saveJournalEntryRoute,
        deleteJournalEntryRoute,
        listGratitudeItemsRoute,
        saveGratitudeItemRoute,
        deleteGratitudeItemRoute,
    ],
};
