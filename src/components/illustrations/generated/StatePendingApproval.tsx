import type {ReactElement} from 'react';
import Svg, {Path, Rect, Circle} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgStatePendingApproval(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 200 160" {...props}>
            <Path
                fill="none"
                stroke="#E5482B"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={7}
                d="m43.598 13.245 22 27.203 13.65-32.213"
            />
            <Rect width={88} height={102} x={28} y={42} fill="#2B93A1" rx={12} transform="rotate(-8 72 86)" />
            <Rect width={76} height={80} x={34} y={58} fill="#FFF9EC" rx={7} transform="rotate(-8 72 86)" />
            <Rect width={16} height={17} x={64} y={34} fill="#B4BDC4" rx={4} transform="rotate(-8 72 86)" />
            <Circle cx={72} cy={82} r={12} fill="#E39A45" transform="rotate(-8 72 86)" />
            <Path fill="#E5482B" d="M55.101 116.65c-3.062-21.786 38.53-27.631 41.591-5.845Z" />
            <Path
                fill="none"
                stroke="#E9D5B0"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={5}
                d="m60.732 127.977 33.67-4.732"
            />
            <Path fill="#9AD2D6" d="M122 58h52c0 24-12 32-20 40 8 8 20 16 20 40h-52c0-24 12-32 20-40-8-8-20-16-20-40" />
            <Path fill="#EBA421" d="M130 74h36c-3 10-12 15-18 22-6-7-15-12-18-22" />
            <Path
                fill="none"
                stroke="#EBA421"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.5}
                d="M148 94v30"
            />
            <Path fill="#EBA421" d="M127 138c3-12 14-14 21-21 7 7 18 9 21 21Z" />
            <Rect width={66} height={10} x={115} y={50} fill="#AC6436" rx={5} />
            <Rect width={66} height={10} x={115} y={137} fill="#AC6436" rx={5} />
            <Path fill="#FFC93C" d="M170 17.2q1.1 7.7 8.8 8.8-7.7 1.1-8.8 8.8-1.1-7.7-8.8-8.8 7.7-1.1 8.8-8.8" />
        </Svg>
    );
}
