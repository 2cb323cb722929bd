import {type PropsWithChildren, type ReactElement, useEffect, useRef, useState} from 'react';

import {useLatestRef} from '../../src/hooks/useLatestRef';

interface LayerProps {
    isVisible?: boolean;
    /** True while another layer is above this one, even if this one shows through. */
    isCovered?: boolean;
    /** Whether the layer takes the focus when it opens, and returns it when it closes. */
    managesFocus?: boolean;
    onEscape?: () => void;
}

/** Fills its parent. A hidden or covered layer keeps its state, out of reach of keyboard and screen reader. */
export function Layer(props: PropsWithChildren<LayerProps>): ReactElement {
    const {isVisible = true, isCovered = false, managesFocus = false, onEscape, children} = props;
    const elementRef = useRef<HTMLDivElement>(null);
    const onEscapeRef = useLatestRef(onEscape);
    const [previousFocus] = useState(() => (managesFocus ? document.activeElement : null));
    const isInert = isCovered || !isVisible;

    useEffect(() => {
        if (!(previousFocus instanceof HTMLElement)) {
            return undefined;
        }
        if (!elementRef.current?.contains(document.activeElement)) {
            elementRef.current?.focus();
        }
        return () => {
            if (document.activeElement === document.body) {
                previousFocus.focus({preventScroll: true});
            }
        };
    }, [previousFocus]);

    useEffect(() => {
        function handleKeyDown(event: KeyboardEvent): void {
            if (event.key === 'Escape' && !isInert && !event.repeat) {
                onEscapeRef.current?.();
            }
        }
        // The capture phase, because react-native-web's text inputs stop key events from bubbling.
        document.addEventListener('keydown', handleKeyDown, true);
        return () => document.removeEventListener('keydown', handleKeyDown, true);
    }, [isInert, onEscapeRef]);

    return (
        <div
            ref={elementRef}
            className={isVisible ? 'layer' : 'layer layer-hidden'}
            tabIndex={-1}
            inert={isInert}
            aria-hidden={isInert}>
            {children}
        </div>
    );
}
