import type {ReactElement} from 'react';
import Svg, {Path, Circle, Rect} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisineTaco(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Path
                fill="#EBA421"
                d="M11.096 78.816C4.264 51.588 18.054 31.895 39.72 28.074s36.435 10.838 41.297 38.413Z"
            />
            <Circle cx={16} cy={66} r={7.5} fill="#83472A" transform="rotate(-10 48 52)" />
            <Circle cx={17} cy={56} r={7.5} fill="#83472A" transform="rotate(-10 48 52)" />
            <Circle cx={22} cy={46} r={7.5} fill="#83472A" transform="rotate(-10 48 52)" />
            <Circle cx={31} cy={39} r={7.5} fill="#83472A" transform="rotate(-10 48 52)" />
            <Circle cx={43} cy={35} r={7.5} fill="#83472A" transform="rotate(-10 48 52)" />
            <Circle cx={56} cy={35} r={7.5} fill="#83472A" transform="rotate(-10 48 52)" />
            <Circle cx={68} cy={40} r={7.5} fill="#83472A" transform="rotate(-10 48 52)" />
            <Circle cx={22} cy={41} r={7} fill="#2F8A46" transform="rotate(-10 48 52)" />
            <Circle cx={30} cy={32} r={8} fill="#5DB04B" transform="rotate(-10 48 52)" />
            <Circle cx={42} cy={27} r={8} fill="#2F8A46" transform="rotate(-10 48 52)" />
            <Circle cx={55} cy={26} r={8} fill="#5DB04B" transform="rotate(-10 48 52)" />
            <Circle cx={67} cy={31} r={8} fill="#2F8A46" transform="rotate(-10 48 52)" />
            <Circle cx={76} cy={40} r={7.5} fill="#5DB04B" transform="rotate(-10 48 52)" />
            <Circle cx={81} cy={49} r={6} fill="#2F8A46" transform="rotate(-10 48 52)" />
            <Circle cx={25} cy={52} r={6.5} fill="#83472A" transform="rotate(-10 48 52)" />
            <Circle cx={33} cy={42} r={6.5} fill="#83472A" transform="rotate(-10 48 52)" />
            <Circle cx={47} cy={37} r={6.5} fill="#83472A" transform="rotate(-10 48 52)" />
            <Circle cx={63} cy={38} r={6.5} fill="#83472A" transform="rotate(-10 48 52)" />
            <Circle cx={73} cy={46} r={6.5} fill="#83472A" transform="rotate(-10 48 52)" />
            <Rect width={9} height={9} x={19.5} y={39.5} fill="#E5482B" rx={2.5} transform="rotate(10 -1.025 40.29)" />
            <Rect
                width={9}
                height={9}
                x={34.5}
                y={27.5}
                fill="#E5482B"
                rx={2.5}
                transform="rotate(-25 41.542 40.458)"
            />
            <Rect width={9} height={9} x={52.5} y={25.5} fill="#E5482B" rx={2.5} transform="rotate(10 62.043 6.771)" />
            <Rect width={9} height={9} x={68.5} y={33.5} fill="#E5482B" rx={2.5} transform="rotate(30 79.298 30.69)" />
            <Path
                fill="none"
                stroke="#FFE08A"
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={2.6}
                d="m27.959 36.24 3.185 6.547m12.341-16.392 1.39 7.878m17.031-7.064-.754 7.24M17.007 60.512l6.43 1.913"
            />
            <Path
                fill="#FFC93C"
                d="M16.714 81.887q7.879-1.39 7.475-9.442c-1.33-19.058 10.547-32.322 28.274-35.448S88.377 44.88 92.66 63.418q.868 4.924-4.056 5.792Z"
            />
            <Path
                fill="#EBA421"
                d="M10.749 76.846q2.837 4.577 8.573 2.55 4.75-1.853 4.867-6.95 1.389 7.878-5.505 9.093-6.72 2.2-7.935-4.693"
            />
            <Circle cx={42} cy={55} r={1.8} fill="#EBA421" transform="rotate(-10 48 52)" />
            <Circle cx={55} cy={48} r={1.3} fill="#EBA421" transform="rotate(-10 48 52)" />
            <Circle cx={67} cy={56} r={1.8} fill="#EBA421" transform="rotate(-10 48 52)" />
            <Circle cx={53} cy={62} r={1.3} fill="#EBA421" transform="rotate(-10 48 52)" />
            <Circle cx={36} cy={67} r={1.8} fill="#EBA421" transform="rotate(-10 48 52)" />
            <Circle cx={77} cy={66} r={1.3} fill="#EBA421" transform="rotate(-10 48 52)" />
            <Circle cx={64} cy={69} r={1.8} fill="#EBA421" transform="rotate(-10 48 52)" />
        </Svg>
    );
}
