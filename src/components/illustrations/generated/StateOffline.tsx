import type {ReactElement} from 'react';
import Svg, {Path, Circle} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgStateOffline(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 200 160" {...props}>
            <Path fill="#9AD2D6" d="M52 124c-34 0-38-46-4-52-2-42 56-58 76-20 22-10 40 6 37 24 29 6 25 48-5 48Z" />
            <Path fill="#74BCC4" d="M25 108q8 16 27 16h104c16 0 24-12 24-23q-8 13-26 13H48q-14 0-23-6" />
            <Path
                fill="none"
                stroke="#1F7382"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={7.5}
                d="M68 74q28-24 56 0M79 88q17-15 34 0"
            />
            <Circle cx={96} cy={102} r={6} fill="#1F7382" />
            <Circle cx={150} cy={118} r={26} fill="#E5482B" />
            <Path
                fill="none"
                stroke="#FFF9EC"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={6.5}
                d="m141 109 18 18m0-18-18 18"
            />
            <Path
                fill="#FFC93C"
                d="M32 36q1 7 8 8-7 1-8 8-1-7-8-8 7-1 8-8M164 28.4q.7 4.9 5.6 5.6-4.9.7-5.6 5.6-.7-4.9-5.6-5.6 4.9-.7 5.6-5.6"
            />
        </Svg>
    );
}
