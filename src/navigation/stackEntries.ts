import {nanoid} from '@reduxjs/toolkit';

import type {Route} from '../definitions/Route';
import type {Presentation} from './StackCommands';

/** A screen in a stack that is drawn in JavaScript: a tablet's second column, or any stack in the browser. */
export interface StackEntry {
    id: string;
    route: Route;
    presentation: Presentation;
}

export type UpdateEntries = (update: (entries: StackEntry[]) => StackEntry[]) => void;

export function createEntry(route: Route, presentation: Presentation): StackEntry {
    return {id: nanoid(), route, presentation};
}

/** The entries below `entryId`, or all of them if that entry is already closed. */
export function getEntriesBelow(entries: StackEntry[], entryId: string): StackEntry[] {
    const index = entries.findIndex(entry => entry.id === entryId);
    return index === -1 ? entries : entries.slice(0, index);
}

export function getEntryIds(entries: StackEntry[]): string[] {
    return entries.map(entry => entry.id);
}
