import {strToU8, zipSync} from 'fflate';
import type {ArchiveEntry, ArchiveWriter, ShareResult} from '../../src/platform/PlatformAdapters';
import {downloadFile} from './sharing';

async function loadContent(entry: ArchiveEntry): Promise<Uint8Array> {
    return 'text' in entry ? strToU8(entry.text) : strToU8(atob(await entry.loadBase64()), true);
}

async function shareArchive(fileName: string, entries: ArchiveEntry[]): Promise<ShareResult> {
    const files: Record<string, Uint8Array> = {};
    for (const entry of entries) {
        files[entry.fileName] = await loadContent(entry);
    }
    return downloadFile(new File([zipSync(files)], fileName, {type: 'application/zip'}));
}

export const archiveWriter: ArchiveWriter = {shareArchive};
