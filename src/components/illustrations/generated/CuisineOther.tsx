import type {ReactElement} from 'react';
import Svg, {Path, Circle, Rect} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisineOther(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Path
                fill="none"
                stroke="#B4BDC4"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.8}
                d="M22 30c-4-4 4-8 0-13M75 30c-4-4 4-8 0-13"
            />
            <Circle cx={48} cy={25} r={6} fill="#B9321C" />
            <Path fill="#E5482B" d="M13 67c0-24 15-38 35-38s35 14 35 38Z" />
            <Path fill="#B9321C" d="M58 30.3C73 34 83 47 83 67H72c1-17-3-29-14-36.7" />
            <Path
                fill="none"
                stroke="#FFC7A8"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={3.6}
                d="M23 56q2-13 14-18"
            />
            <Path fill="#87939D" d="M15 72h66l-4 6q-2 3-6 3H25q-4 0-6-3Z" />
            <Rect width={84} height={8} x={6} y={66} fill="#B4BDC4" rx={4} />
        </Svg>
    );
}
