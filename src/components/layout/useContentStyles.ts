import {makeStyles} from '../../styles/makeStyles';

/** The centred, padded column that the body and the footer of a screen share. */
export const useContentStyles = makeStyles(({sizes, spacing}) => ({
    column: {width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center'},
    padding: {paddingHorizontal: spacing.screenPadding, paddingVertical: spacing.md},
}));
