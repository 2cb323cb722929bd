import type {ReactElement} from 'react';
import Svg, {Rect, Path, Circle} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgStateNoRestaurants(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 200 160" {...props}>
            <Rect width={116} height={86} x={42} y={56} fill="#F4C27A" rx={0} />
            <Rect width={116} height={26} x={42} y={56} fill="#E39A45" rx={0} />
            <Rect width={52} height={34} x={53} y={90} fill="#1F7382" rx={4} />
            <Rect width={44} height={26} x={57} y={94} fill="#9AD2D6" rx={2} />
            <Path
                fill="none"
                stroke="#FFF9EC"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.6}
                d="m66 113 10-12m1 12 6-7"
            />
            <Path fill="#2B93A1" d="M116 142V95q0-5 5-5h21q5 0 5 5v47Z" />
            <Circle cx={122} cy={118} r={2.4} fill="#FFC93C" />
            <Rect width={56} height={26} x={72} y={14} fill="#1F7382" rx={7} />
            <Path fill="#FFF9EC" d="M88 30c0-12 24-12 24 0Z" />
            <Path
                fill="none"
                stroke="#FFF9EC"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.2}
                d="M85 33h30"
            />
            <Circle cx={100} cy={20} r={2} fill="#FFF9EC" />
            <Path fill="#E5482B" d="M44 38h16L50 64H30Z" />
            <Path fill="#B9321C" d="M30 64h20v2a10 10 0 0 1-20 0Z" />
            <Path fill="#FFF9EC" d="M60 38h16l-6 26H50Z" />
            <Path fill="#E9D5B0" d="M50 64h20v2a10 10 0 0 1-20 0Z" />
            <Path fill="#E5482B" d="M76 38h16l-2 26H70Z" />
            <Path fill="#B9321C" d="M70 64h20v2a10 10 0 0 1-20 0Z" />
            <Path fill="#FFF9EC" d="M92 38h16l2 26H90Z" />
            <Path fill="#E9D5B0" d="M90 64h20v2a10 10 0 0 1-20 0Z" />
            <Path fill="#E5482B" d="M108 38h16l6 26h-20Z" />
            <Path fill="#B9321C" d="M110 64h20v2a10 10 0 0 1-20 0Z" />
            <Path fill="#FFF9EC" d="M124 38h16l10 26h-20Z" />
            <Path fill="#E9D5B0" d="M130 64h20v2a10 10 0 0 1-20 0Z" />
            <Path fill="#E5482B" d="M140 38h16l14 26h-20Z" />
            <Path fill="#B9321C" d="M150 64h20v2a10 10 0 0 1-20 0Z" />
            <Path
                fill="#2F8A46"
                d="M26 126c-11.184-1.521-14.606-13.728-9.44-23.365C26.97 105.979 32.989 117.137 26 126"
            />
            <Path fill="#5DB04B" d="M27 126c-8.674-9.548-2.703-22.749 8.9-27.39 6.658 10.575 3.73 24.764-8.9 27.39" />
            <Path fill="#AC6436" d="M16 124h21l-3 18H19Z" />
            <Rect width={180} height={7} x={10} y={140} fill="#87939D" rx={3.5} />
            <Circle cx={168} cy={116} r={19} fill="#FFC93C" />
            <Path
                fill="none"
                stroke="#33231C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={4.6}
                d="M168 107v18m-9-9h18"
            />
        </Svg>
    );
}
