type LinkHandler = (link: string) => void;

let linkHandler: LinkHandler | undefined;
let pendingLink: string | undefined;

/**
 * Opens a URL or a path such as `/orders/ID?groupId=ID`, also from outside React. The screen opens once the user is
 * signed in and in a group. A link that matches no screen is ignored.
 */
export function openLink(link: string): void {
    pendingLink = linkHandler ? undefined : link;
    linkHandler?.(link);
}

/** Called by navigation at start-up. `handler` also receives the link that was opened before that. */
export function setLinkHandler(handler: LinkHandler): void {
    linkHandler = handler;
    if (pendingLink !== undefined) {
        openLink(pendingLink);
    }
}
