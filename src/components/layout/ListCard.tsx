import {Children, Fragment, isValidElement, type ReactElement} from 'react';
import {Card, type CardProps} from './Card';
import {Divider} from './Divider';

/** A card without padding that draws a divider between its direct children. */
export function ListCard({children, ...cardProps}: CardProps): ReactElement {
    return (
        <Card {...cardProps} padding="none" gap="none">
            {Children.toArray(children)
                .filter(isValidElement)
                .map((child, index) => (
                    <Fragment key={child.key}>
                        {index > 0 && <Divider />}
                        {child}
                    </Fragment>
                ))}
        </Card>
    );
}
