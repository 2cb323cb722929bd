import type {ReactElement} from 'react';
import Svg, {Path, Circle, Rect, Ellipse} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgSignInHero(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 360 232" {...props}>
            <Path
                fill="none"
                stroke="#FFC93C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={7}
                d="m88.699 88.334-12.364-4.017M102.334 61.573 91.817 53.93M123.573 40.334l-7.642-10.517M150.334 26.699l-4.017-12.364M180 22V9M209.666 26.699l4.017-12.364M236.427 40.334l7.642-10.517M257.666 61.573l10.517-7.642M271.301 88.334l12.364-4.017"
            />
            <Circle cx={180} cy={118} r={84} fill="#FFC93C" />
            <Circle cx={180} cy={118} r={70} fill="#FFE08A" />
            <Circle cx={180} cy={58} r={3.6} fill="#EBA421" />
            <Circle cx={210} cy={66.04} r={2.2} fill="#EBA421" />
            <Circle cx={231.96} cy={88} r={2.2} fill="#EBA421" />
            <Circle cx={240} cy={118} r={3.6} fill="#EBA421" />
            <Circle cx={231.96} cy={148} r={2.2} fill="#EBA421" />
            <Circle cx={210} cy={169.96} r={2.2} fill="#EBA421" />
            <Circle cx={180} cy={178} r={3.6} fill="#EBA421" />
            <Circle cx={150} cy={169.96} r={2.2} fill="#EBA421" />
            <Circle cx={128.04} cy={148} r={2.2} fill="#EBA421" />
            <Circle cx={120} cy={118} r={3.6} fill="#EBA421" />
            <Circle cx={128.04} cy={88} r={2.2} fill="#EBA421" />
            <Circle cx={150} cy={66.04} r={2.2} fill="#EBA421" />
            <Path
                fill="none"
                stroke="#33231C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={7}
                d="M180 112V80"
            />
            <Path
                fill="none"
                stroke="#33231C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={5.5}
                d="m180 112 40-24"
            />
            <Circle cx={180} cy={112} r={7} fill="#E5482B" />
            <Path fill="#E5482B" d="M18 126h58l4 92H14Z" />
            <Path fill="#B9321C" d="M76 126h11l6 92H80Z" />
            <Path
                fill="none"
                stroke="#B9321C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={4.5}
                d="M33 130v-14c0-16 28-16 28 0v14"
            />
            <Path fill="#FFC93C" d="M34.4 157v-1.68a11.76 11.76 0 0 1 23.52 0V157Z" />
            <Path
                fill="none"
                stroke="#33231C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={1.764}
                d="M46.16 147.34v5.88l6.72-3.36"
            />
            <Circle cx={48} cy={41} r={3.6} fill="#33231C" transform="matrix(.42 0 0 .42 26 136)" />
            <Path
                fill="#FFF9EC"
                d="M31.88 158.68h28.56q1.26 0 1.092 1.26c-.672 5.46-4.452 8.82-9.492 10.08v.84q0 1.26-1.26 1.26h-9.24q-1.26 0-1.26-1.26v-.84c-5.04-1.26-8.82-4.62-9.492-10.08q-.168-1.26 1.092-1.26"
            />
            <Path
                fill="none"
                stroke="#FFC93C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={1.848}
                d="m32.92 149.97-1.753-.707M38.175 143.481l-1.057-1.567M46.16 141.04v-1.89M54.145 143.481l1.057-1.567M59.4 149.97l1.753-.707"
            />
            <Path
                fill="#2F8A46"
                d="M160.48 177.88c-21.293 3.852-34.765-16.377-31.054-37.01 20.962-.07 38.545 16.71 31.054 37.01"
            />
            <Path
                fill="none"
                stroke="#A9D864"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.4156000000000004}
                d="m157.03 173.768-17.253-20.56"
            />
            <Path
                fill="#2F8A46"
                d="M194.64 177.88c-7.491-20.3 10.092-37.08 31.054-37.01 3.71 20.633-9.76 40.862-31.054 37.01"
            />
            <Path
                fill="none"
                stroke="#A9D864"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.4156000000000004}
                d="m198.09 173.768 17.253-20.56"
            />
            <Circle cx={50.26} cy={19.2} r={7.5} fill="#A9D864" transform="translate(119 112)scale(1.22)" />
            <Circle cx={58.65} cy={24.54} r={7.5} fill="#A9D864" transform="translate(119 112)scale(1.22)" />
            <Circle cx={60.8} cy={34.26} r={7.5} fill="#A9D864" transform="translate(119 112)scale(1.22)" />
            <Circle cx={55.46} cy={42.65} r={7.5} fill="#A9D864" transform="translate(119 112)scale(1.22)" />
            <Circle cx={45.74} cy={44.8} r={7.5} fill="#A9D864" transform="translate(119 112)scale(1.22)" />
            <Circle cx={37.35} cy={39.46} r={7.5} fill="#A9D864" transform="translate(119 112)scale(1.22)" />
            <Circle cx={35.2} cy={29.74} r={7.5} fill="#A9D864" transform="translate(119 112)scale(1.22)" />
            <Circle cx={40.54} cy={21.35} r={7.5} fill="#A9D864" transform="translate(119 112)scale(1.22)" />
            <Circle cx={48} cy={34} r={15} fill="#A9D864" transform="translate(119 112)scale(1.22)" />
            <Path
                fill="none"
                stroke="#5DB04B"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.196}
                d="M177.56 168.12V136.4m0 14.64-8.54-8.54m8.54 6.1 8.54-8.54"
            />
            <Path
                fill="#5DB04B"
                d="M165.36 177.88c-20.467-2.784-26.73-25.122-17.275-42.758 19.051 6.119 30.064 26.538 17.275 42.758"
            />
            <Path
                fill="none"
                stroke="#A9D864"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.3058}
                d="m163.44 173.13-9.597-23.755"
            />
            <Path
                fill="#5DB04B"
                d="M192.2 177.88c-13.347-15.764-3.054-36.555 15.773-43.335 10.063 17.295 4.584 39.839-15.773 43.335"
            />
            <Path
                fill="none"
                stroke="#A9D864"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.3058}
                d="m193.953 173.065 8.762-24.075"
            />
            <Circle cx={31} cy={46} r={11} fill="#E5482B" transform="translate(119 112)scale(1.22)" />
            <Circle cx={31} cy={46} r={7.92} fill="#FF8459" transform="translate(119 112)scale(1.22)" />
            <Path
                fill="none"
                stroke="#E5482B"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={1.952}
                d="M156.82 168.12v-9.662M156.82 168.12l9.187-2.989M156.82 168.12l5.685 7.82M156.82 168.12l-5.685 7.82M156.82 168.12l-9.187-2.989"
            />
            <Circle cx={33.97} cy={41.91} r={0.9} fill="#FFE08A" transform="translate(119 112)scale(1.22)" />
            <Circle cx={35.81} cy={47.56} r={0.9} fill="#FFE08A" transform="translate(119 112)scale(1.22)" />
            <Circle cx={31} cy={51.06} r={0.9} fill="#FFE08A" transform="translate(119 112)scale(1.22)" />
            <Circle cx={26.19} cy={47.56} r={0.9} fill="#FFE08A" transform="translate(119 112)scale(1.22)" />
            <Circle cx={28.03} cy={41.91} r={0.9} fill="#FFE08A" transform="translate(119 112)scale(1.22)" />
            <Circle cx={68} cy={46} r={9.5} fill="#2F8A46" transform="translate(119 112)scale(1.22)" />
            <Circle cx={68} cy={46} r={7.7} fill="#E3F3B8" transform="translate(119 112)scale(1.22)" />
            <Circle cx={68} cy={42.58} r={0.9} fill="#5DB04B" transform="translate(119 112)scale(1.22)" />
            <Circle cx={70.96} cy={44.29} r={0.9} fill="#5DB04B" transform="translate(119 112)scale(1.22)" />
            <Circle cx={70.96} cy={47.71} r={0.9} fill="#5DB04B" transform="translate(119 112)scale(1.22)" />
            <Circle cx={68} cy={49.42} r={0.9} fill="#5DB04B" transform="translate(119 112)scale(1.22)" />
            <Circle cx={65.04} cy={47.71} r={0.9} fill="#5DB04B" transform="translate(119 112)scale(1.22)" />
            <Circle cx={65.04} cy={44.29} r={0.9} fill="#5DB04B" transform="translate(119 112)scale(1.22)" />
            <Path
                fill="none"
                stroke="#A560AE"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={3.66}
                d="M171.46 173a9.15 9.15 0 1 1 17.08 0"
            />
            <Rect
                width={7}
                height={7}
                x={53}
                y={31}
                fill="#FFF9EC"
                rx={1.5}
                transform="rotate(20 -197.092 439.801)scale(1.22)"
            />
            <Rect width={26} height={7} x={35} y={80} fill="#1F7382" rx={3} transform="translate(119 112)scale(1.22)" />
            <Path fill="#2B93A1" d="M132.42 177.88h90.28c0 21.96-19.52 35.38-45.14 35.38s-45.14-13.42-45.14-35.38" />
            <Path
                fill="#1F7382"
                d="M211.72 177.88h10.98c0 21.96-19.52 35.38-45.14 35.38q-8.54 0-14.64-1.586c29.28-.854 46.36-14.274 48.8-33.794"
            />
            <Rect
                width={80}
                height={7}
                x={8}
                y={51}
                fill="#2B93A1"
                rx={3.5}
                transform="translate(119 112)scale(1.22)"
            />
            <Path
                fill="none"
                stroke="#9AD2D6"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={3.66}
                d="M144.62 188.86q3.66 9.76 13.42 13.42"
            />
            <Path fill="#E39A45" d="M59.1 204.8h62.04v2.82q0 10.34-11.28 10.34H70.38q-11.28 0-11.28-10.34Z" />
            <Path fill="#C0742C" d="M59.1 204.8h62.04v2.82q0 1.88-.376 2.82H59.476q-.376-.94-.376-2.82Z" />
            <Rect width={74} height={14} x={11} y={58} fill="#83472A" rx={7} transform="matrix(.94 0 0 .94 45 139)" />
            <Path
                fill="#FFC93C"
                d="M58.16 191.64h63.92v2.82h-9.4l-10.34 9.4-12.22-8.46H82.6l-7.52 5.64-7.52-6.58h-9.4Z"
            />
            <Rect width={66} height={8} x={15} y={49} fill="#E5482B" rx={4} transform="matrix(.94 0 0 .94 45 139)" />
            <Path
                fill="#5DB04B"
                d="M58.16 178.48h63.92q6.58 4.7.94 7.52-3.76 1.88-7.52-.94-4.7 5.64-10.34.94-5.64-3.76-9.4.94-5.64 3.76-10.34-.94-4.7-3.76-9.4.94-5.64 3.76-10.34-1.88-4.7 2.82-8.46.94-5.64-2.82.94-7.52"
            />
            <Path
                fill="#E39A45"
                d="M58.16 175.66c0-15.98 14.1-24.44 31.96-24.44s31.96 8.46 31.96 24.44q0 4.7-4.7 4.7H62.86q-4.7 0-4.7-4.7"
            />
            <Path
                fill="#C0742C"
                d="M107.04 154.04c9.4 3.76 15.04 11.28 15.04 21.62q0 4.7-4.7 4.7H62.86q-3.76 0-4.512-3.76h48.692q12.22-1.88 0-22.56"
            />
            <Ellipse cx={34} cy={24} fill="#FFF9EC" rx={2.6} ry={1.4} transform="rotate(-30 313.838 8.089)scale(.94)" />
            <Ellipse
                cx={47}
                cy={20}
                fill="#FFF9EC"
                rx={2.6}
                ry={1.4}
                transform="rotate(5 -1525.132 603.635)scale(.94)"
            />
            <Ellipse
                cx={59}
                cy={25}
                fill="#FFF9EC"
                rx={2.6}
                ry={1.4}
                transform="rotate(35 -142.466 164.36)scale(.94)"
            />
            <Ellipse cx={26} cy={33} fill="#FFF9EC" rx={2.6} ry={1.4} transform="rotate(-35 267.366 29.16)scale(.94)" />
            <Ellipse
                cx={41}
                cy={31}
                fill="#FFF9EC"
                rx={2.6}
                ry={1.4}
                transform="rotate(20 -333.114 226.244)scale(.94)"
            />
            <Ellipse
                cx={53}
                cy={33}
                fill="#FFF9EC"
                rx={2.6}
                ry={1.4}
                transform="rotate(-20 466.474 -27.084)scale(.94)"
            />
            <Ellipse
                cx={65}
                cy={33}
                fill="#FFF9EC"
                rx={2.6}
                ry={1.4}
                transform="rotate(30 -175.778 184.491)scale(.94)"
            />
            <Rect
                width={14}
                height={22}
                x={15}
                y={31}
                fill="#2F8A46"
                rx={2}
                transform="rotate(-14 592 -846.229)scale(1.23)"
            />
            <Path fill="#FFC93C" d="M258.6 173.96c2.46-17.22 29.52-19.68 36.9-7.38l14.76 7.38Z" />
            <Path
                fill="none"
                stroke="#EBA421"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={1.845}
                d="M265.98 172.73c2.46-9.84 14.76-11.07 19.68-1.23m-12.3 2.46q2.46-6.15 6.15 0"
            />
            <Path
                fill="none"
                stroke="#AC6436"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={3.936}
                d="m268.44 133.37 75.03-14.76"
            />
            <Path
                fill="none"
                stroke="#FFC93C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={5.412}
                d="M283.2 127.835v14.145c0 9.84-3.69 14.76-1.23 31.98"
            />
            <Path
                fill="none"
                stroke="#EBA421"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={5.412}
                d="M289.965 126.728v15.252c0 9.84-3.69 14.76-1.23 31.98"
            />
            <Path
                fill="none"
                stroke="#FFC93C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={5.412}
                d="M296.73 125.621v16.359c0 9.84-3.69 14.76-1.23 31.98"
            />
            <Path
                fill="none"
                stroke="#EBA421"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={5.412}
                d="M303.495 124.514v17.466c0 9.84-3.69 14.76-1.23 31.98"
            />
            <Path
                fill="none"
                stroke="#C0742C"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={3.936}
                d="m268.44 139.52 76.26-7.38"
            />
            <Ellipse cx={70} cy={45} fill="#E9D5B0" rx={10} ry={12} transform="rotate(20 -108.82 773.89)scale(1.23)" />
            <Ellipse
                cx={69.5}
                cy={45}
                fill="#FFF9EC"
                rx={8.8}
                ry={11}
                transform="rotate(20 -108.82 773.89)scale(1.23)"
            />
            <Circle cx={69.5} cy={45} r={5.2} fill="#F08324" transform="rotate(20 -108.82 773.89)scale(1.23)" />
            <Rect width={26} height={8} x={35} y={80} fill="#B9321C" rx={3} transform="translate(234 110)scale(1.23)" />
            <Path fill="#E5482B" d="M247.53 173.96h91.02c0 24.6-19.68 38.13-45.51 38.13s-45.51-13.53-45.51-38.13" />
            <Path
                fill="#B9321C"
                d="M327.48 173.96h11.07c0 24.6-19.68 38.13-45.51 38.13q-8.61 0-14.76-1.599c29.52-.861 46.74-14.391 49.2-36.531"
            />
            <Rect
                width={80}
                height={7}
                x={8}
                y={49}
                fill="#E5482B"
                rx={3.5}
                transform="translate(234 110)scale(1.23)"
            />
            <Path
                fill="none"
                stroke="#FFF9EC"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.952}
                d="M262.29 189.95q4.92-6.15 9.84 0t9.84 0 9.84 0 9.84 0 9.84 0"
            />
            <Rect width={344} height={11} x={8} y={217} fill="#AC6436" rx={5.5} />
            <Path fill="#E5482B" d="M36 52.4q1.2 8.4 9.6 9.6-8.4 1.2-9.6 9.6-1.2-8.4-9.6-9.6 8.4-1.2 9.6-9.6" />
            <Path fill="#2B93A1" d="M322 52q1 7 8 8-7 1-8 8-1-7-8-8 7-1 8-8" />
            <Path fill="#FFC93C" d="M342 85.2q.6 4.2 4.8 4.8-4.2.6-4.8 4.8-.6-4.2-4.8-4.8 4.2-.6 4.8-4.8" />
        </Svg>
    );
}
