import {strToU8, zipSync} from 'fflate';
import type {ArchiveEntry, ArchiveWriter, ShareResult} from '../../src/platform/PlatformAdapters';
import {downloadFile} from './sharing';

async function shareArchive(fileName: string, entries: ArchiveEntry[]): Promise<ShareResult> {
    const archive = zipSync(Object.fromEntries(entries.map(entry => [entry.fileName, strToU8(entry.text)])));
    return downloadFile(new File([archive], fileName, {type: 'application/zip'}));
}

export const archiveWriter: ArchiveWriter = {shareArchive};
