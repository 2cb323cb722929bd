import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisinePizza(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Path
                fill="#1B1840"
                d="M24 6h33.3v3.3H24zm-3 3h3.3v3.3H21zm36 0h9.3v3.3H57zm-39 3h3.3v3.3H18zm48 0h6.3v3.3H66zm-48 3h3.3v3.3H18zm54 0h6.3v3.3H72zm-51 3h3.3v3.3H21zm57 0h3.3v3.3H78zm-54 3h3.3v3.3H24zm57 0h3.3v3.3H81zm-57 3h3.3v3.3H24zm60 0h3.3v3.3H84zm-60 3h3.3v3.3H24zm63 0h3.3v3.3H87zm-63 3h3.3v3.3H24zm66 0h3.3v3.3H90zm-66 3h3.3v3.3H24zm66 0h3.3v3.3H90zm-66 3h3.3v3.3H24zm63 0h3.3v3.3H87zm-63 3h3.3v3.3H24zm57 0h6.3v3.3H81zm-54 3h3.3v3.3H27zm51 0h3.3v3.3H78zm-51 3h3.3v3.3H27zm48 0h3.3v3.3H75zm-48 3h3.3v3.3H27zm45 0h3.3v3.3H72zm-45 3h3.3v3.3H27zm42 0h3.3v3.3H69zm-42 3h3.3v3.3H27zm39 0h3.3v3.3H66zm-39 3h3.3v3.3H27zm36 0h3.3v3.3H63zm-36 3h3.3v3.3H27zm33 0h3.3v3.3H60zm-33 3h3.3v3.3H27zm30 0h3.3v3.3H57zm-30 3h3.3v3.3H27zm30 0h3.3v3.3H57zm-30 3h3.3v3.3H27zm27 0h3.3v3.3H54zm-24 3h3.3v3.3H30zm21 0h3.3v3.3H51zm-21 3h3.3v3.3H30zm18 0h3.3v3.3H48zm-18 3h3.3v3.3H30zm15 0h3.3v3.3H45zm-15 3h3.3v3.3H30zm12 0h3.3v3.3H42zm-12 3h3.3v3.3H30zm9 0h3.3v3.3H39zm-6 3h6.3v3.3H33z"
            />
            <Path
                fill="#E39A45"
                d="M24 9h33.3v3.3H24zm-3 3h12.3v3.3H21zm36 0h9.3v3.3H57zm-36 3h51.3v3.3H21zm3 3h54.3v3.3H24zm30 3h27.3v3.3H54zm9 3h21.3v3.3H63zm6 3h18.3v3.3H69zm3 3h18.3v3.3H72zm3 3h15.3v3.3H75zm3 3h9.3v3.3H78z"
            />
            <Path fill="#F4C27A" d="M33 12h24.3v3.3H33z" />
            <Path
                fill="#E5482B"
                d="M27 21h27.3v3.3H27zm0 3h36.3v3.3H27zm27 3h15.3v3.3H54zm-18 3h6.3v3.3H36zm27 0h9.3v3.3H63zm-30 3h12.3v3.3H33zm33 0h9.3v3.3H66zm-33 3h15.3v3.3H33zm39 0h6.3v3.3H72zm-39 3h12.3v3.3H33zm42 0h6.3v3.3H75zm-39 3h9.3v3.3H36zm18 0h9.3v3.3H54zm-3 3h15.3v3.3H51zm3 3h12.3v3.3H54zm0 3h9.3v3.3H54zm-18 6h9.3v3.3H36zm0 3h12.3v3.3H36zm0 3h12.3v3.3H36zm0 3h9.3v3.3H36z"
            />
            <Path
                fill="#FFC93C"
                d="M27 27h27.3v3.3H27zm0 3h9.3v3.3H27zm15 0h21.3v3.3H42zm-15 3h6.3v3.3H27zm18 0h6.3v3.3H45zm12 0h9.3v3.3H57zm-30 3h6.3v3.3H27zm21 0h3.3v3.3H48zm6 0h18.3v3.3H54zm-27 3h6.3v3.3H27zm18 0h27.3v3.3H45zm-15 3h6.3v3.3H30zm15 0h9.3v3.3H45zm18 0h6.3v3.3H63zm-33 3h3.3v3.3H30zm9 0h12.3v3.3H39zm-9 3h3.3v3.3H30zm12 0h12.3v3.3H42zm-12 3h24.3v3.3H30zm0 3h30.3v3.3H30zm0 3h6.3v3.3H30zm15 0h6.3v3.3H45zm-15 3h6.3v3.3H30zm18 0h3.3v3.3H48zm-18 3h6.3v3.3H30zm18 0h3.3v3.3H48zm-18 3h6.3v3.3H30zm15 0h3.3v3.3H45zm-15 3h15.3v3.3H30zm3 3h12.3v3.3H33zm0 3h9.3v3.3H33zm0 3h6.3v3.3H33zm0 3h3.3v3.3H33z"
            />
            <Path
                fill="#2F8A46"
                d="M51 33h6.3v3.3H51zm0 3h3.3v3.3H51zm-18 9h6.3v3.3H33zm0 3h9.3v3.3H33zm18 9h6.3v3.3H51zm0 3h3.3v3.3H51z"
            />
            <Path
                fill="#EBA421"
                d="M72 39h3.3v3.3H72zm-3 3h9.3v3.3H69zm-3 3h9.3v3.3H66zm0 3h6.3v3.3H66zm-3 3h6.3v3.3H63zm-3 3h6.3v3.3H60zm-3 3h6.3v3.3H57zm-3 3h6.3v3.3H54zm-3 3h6.3v3.3H51zm-3 3h9.3v3.3H48zm-3 3h9.3v3.3H45zm0 3h6.3v3.3H45zm-3 3h6.3v3.3H42zm-3 3h6.3v3.3H39zm-3 3h6.3v3.3H36zm-3 3h6.3v3.3H33z"
            />
        </Svg>
    );
}
