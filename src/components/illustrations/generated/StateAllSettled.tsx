import type {ReactElement} from 'react';
import Svg, {Path, Circle, Rect} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgStateAllSettled(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 200 160" {...props}>
            <Path
                fill="#E9D5B0"
                d="M47.958 24.719q-.836-7.956 7.12-8.793l67.628-7.107q7.956-.837 8.792 7.12l13.17 125.31-11.173-5.865-9.711 8.06-11.174-5.865-9.711 8.06-11.174-5.865-9.711 8.06-11.174-5.865-9.711 8.06Z"
            />
            <Path
                fill="#FFF9EC"
                d="M52.041 25.295q-.523-4.972 4.45-5.495l65.638-6.899q4.973-.522 5.496 4.45l12.23 116.36-6.883-3.3-9.71 8.06-11.175-5.864-9.71 8.059-11.175-5.864-9.71 8.059-11.175-5.864-6.046 4.657Z"
            />
            <Path
                fill="none"
                stroke="#E5482B"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={6}
                d="m75.07 33.935 31.825-3.345"
            />
            <Path
                fill="none"
                stroke="#E9D5B0"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={5}
                d="m67.216 54.871 27.846-2.927M68.68 68.794l21.88-2.3M70.142 82.719l29.836-3.136m10.002-29.206 8.95-.94M111.444 64.3l8.951-.941m-7.487 14.864 8.95-.94"
            />
            <Path
                fill="none"
                stroke="#33231C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={5}
                d="m72.442 104.597 23.869-2.508"
            />
            <Circle cx={142} cy={108} r={32} fill="#2F8A46" />
            <Path
                fill="none"
                stroke="#FFF9EC"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={7.5}
                d="m127 108 11 11 20-22"
            />
            <Rect width={40} height={10} x={20} y={134} fill="#EBA421" rx={4} />
            <Rect width={30} height={10} x={20} y={134} fill="#FFC93C" rx={4} />
            <Path fill="none" stroke="#C0742C" strokeLinecap="round" strokeLinejoin="round" d="M23 143.5h34" />
            <Rect width={40} height={10} x={24} y={123} fill="#EBA421" rx={4} />
            <Rect width={30} height={10} x={24} y={123} fill="#FFC93C" rx={4} />
            <Path fill="none" stroke="#C0742C" strokeLinecap="round" strokeLinejoin="round" d="M27 132.5h34" />
            <Rect width={40} height={10} x={19} y={112} fill="#EBA421" rx={4} />
            <Rect width={30} height={10} x={19} y={112} fill="#FFC93C" rx={4} />
            <Path fill="none" stroke="#C0742C" strokeLinecap="round" strokeLinejoin="round" d="M22 121.5h34" />
            <Path
                fill="#FFC93C"
                d="M164 36.8q1.4 9.8 11.2 11.2-9.8 1.4-11.2 11.2-1.4-9.8-11.2-11.2 9.8-1.4 11.2-11.2"
            />
            <Path fill="#2B93A1" d="M32 51.2q1.1 7.7 8.8 8.8-7.7 1.1-8.8 8.8-1.1-7.7-8.8-8.8 7.7-1.1 8.8-8.8" />
            <Path fill="#E5482B" d="M180 66.4q.7 4.9 5.6 5.6-4.9.7-5.6 5.6-.7-4.9-5.6-5.6 4.9-.7 5.6-5.6" />
            <Path fill="#FFC93C" d="M26 83.2q.6 4.2 4.8 4.8-4.2.6-4.8 4.8-.6-4.2-4.8-4.8 4.2-.6 4.8-4.8" />
        </Svg>
    );
}
