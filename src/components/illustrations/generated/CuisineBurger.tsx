import type {ReactElement} from 'react';
import Svg, {Path, Rect, Ellipse} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisineBurger(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Path fill="#E39A45" d="M15 70h66v3q0 11-12 11H27q-12 0-12-11Z" />
            <Path fill="#C0742C" d="M15 70h66v3q0 2-.4 3H15.4q-.4-1-.4-3Z" />
            <Rect width={74} height={14} x={11} y={58} fill="#83472A" rx={7} />
            <Path fill="#FFC93C" d="M14 56h68v3H72L61 69l-13-9h-8l-8 6-8-7H14Z" />
            <Rect width={66} height={8} x={15} y={49} fill="#E5482B" rx={4} />
            <Path
                fill="#5DB04B"
                d="M14 42h68q7 5 1 8-4 2-8-1-5 6-11 1-6-4-10 1-6 4-11-1-5-4-10 1-6 4-11-2-5 3-9 1-6-3 1-8"
            />
            <Path fill="#E39A45" d="M14 39c0-17 15-26 34-26s34 9 34 26q0 5-5 5H19q-5 0-5-5" />
            <Path fill="#C0742C" d="M66 16c10 4 16 12 16 23q0 5-5 5H19q-4 0-4.8-4H66q13-2 0-24" />
            <Ellipse cx={34} cy={24} fill="#FFF9EC" rx={2.6} ry={1.4} transform="rotate(-30 34 24)" />
            <Ellipse cx={47} cy={20} fill="#FFF9EC" rx={2.6} ry={1.4} transform="rotate(5 47 20)" />
            <Ellipse cx={59} cy={25} fill="#FFF9EC" rx={2.6} ry={1.4} transform="rotate(35 59 25)" />
            <Ellipse cx={26} cy={33} fill="#FFF9EC" rx={2.6} ry={1.4} transform="rotate(-35 26 33)" />
            <Ellipse cx={41} cy={31} fill="#FFF9EC" rx={2.6} ry={1.4} transform="rotate(20 41 31)" />
            <Ellipse cx={53} cy={33} fill="#FFF9EC" rx={2.6} ry={1.4} transform="rotate(-20 53 33)" />
            <Ellipse cx={65} cy={33} fill="#FFF9EC" rx={2.6} ry={1.4} transform="rotate(30 65 33)" />
        </Svg>
    );
}
