import type {ReactElement} from 'react';
import Svg, {Path, Circle} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgLogoMark(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Path fill="#FFC93C" d="M20 52v-4a28 28 0 0 1 56 0v4Z" />
            <Path
                fill="none"
                stroke="#33231C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={4.2}
                d="M48 29v14l16-8"
            />
            <Circle cx={48} cy={41} r={3.6} fill="#33231C" transform="translate(0 2)" />
            <Path
                fill="#CC3A14"
                d="M14 56h68q3 0 2.6 3C83 72 74 80 62 83v2q0 3-3 3H37q-3 0-3-3v-2c-12-3-21-11-22.6-24q-.4-3 2.6-3"
            />
            <Path
                fill="none"
                stroke="#FFC93C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={4.4}
                d="m16.476 35.263-4.173-1.685M28.987 19.813l-2.516-3.73M48 14V9.5M67.013 19.813l2.516-3.73M79.524 35.263l4.173-1.685"
            />
        </Svg>
    );
}
