import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisineCurry(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Path
                fill="#1B1840"
                d="M48 6h3.3v3.3H48zM33 9h6.3v3.3H33zm12 0h3.3v3.3H45zm6 0h3.3v3.3H51zm9 0h3.3v3.3H60zm-30 3h3.3v3.3H30zm9 0h3.3v3.3H39zm6 0h3.3v3.3H45zm6 0h3.3v3.3H51zm6 0h3.3v3.3H57zm6 0h3.3v3.3H63zm-33 3h3.3v3.3H30zm9 0h6.3v3.3H39zm9 0h3.3v3.3H48zm9 0h3.3v3.3H57zm6 0h3.3v3.3H63zm-33 3h3.3v3.3H30zm6 0h3.3v3.3H36zm6 0h3.3v3.3H42zm6 0h3.3v3.3H48zm9 0h3.3v3.3H57zm6 0h3.3v3.3H63zm-33 3h3.3v3.3H30zm6 0h3.3v3.3H36zm9 0h3.3v3.3H45zm9 0h3.3v3.3H54zm9 0h3.3v3.3H63zm-33 3h3.3v3.3H30zm6 0h3.3v3.3H36zm21 0h3.3v3.3H57zm6 0h3.3v3.3H63zm-36 3h12.3v3.3H27zm33 0h3.3v3.3H60zm-39 3h6.3v3.3H21zm18 0h24.3v3.3H39zm-21 3h3.3v3.3H18zm45 0h12.3v3.3H63zm-45 3h3.3v3.3H18zm57 0h3.3v3.3H75zM9 39h9.3v3.3H9zm69 0h9.3v3.3H78zM3 42h6.3v3.3H3zm84 0h6.3v3.3H87zM0 45h3.3v3.3H0zm93 0h3.3v3.3H93zM0 48h3.3v3.3H0zm6 0h6.3v3.3H6zm78 0h6.3v3.3H84zm9 0h3.3v3.3H93zM0 51h3.3v3.3H0zm6 0h6.3v3.3H6zm78 0h6.3v3.3H84zm9 0h3.3v3.3H93zM0 54h3.3v3.3H0zm93 0h3.3v3.3H93zM3 57h3.3v3.3H3zm87 0h3.3v3.3H90zM6 60h6.3v3.3H6zm78 0h6.3v3.3H84zM9 63h3.3v3.3H9zm75 0h3.3v3.3H84zm-72 3h3.3v3.3H12zm69 0h3.3v3.3H81zm-66 3h3.3v3.3H15zm63 0h3.3v3.3H78zm-63 3h6.3v3.3H15zm60 0h3.3v3.3H75zm-63 3h3.3v3.3H12zm6 0h6.3v3.3H18zm54 0h3.3v3.3H72zm-60 3h3.3v3.3H12zm57 0h3.3v3.3H69zm-54 3h3.3v3.3H15zm42 0h12.3v3.3H57zm-39 3h6.3v3.3H18zm27 0h12.3v3.3H45zm-21 3h21.3v3.3H24z"
            />
            <Path
                fill="#B4BDC4"
                d="M48 9h3.3v3.3H48zm-15 3h6.3v3.3H33zm15 0h3.3v3.3H48zm12 0h3.3v3.3H60zm-27 3h6.3v3.3H33zm12 0h3.3v3.3H45zm15 0h3.3v3.3H60zm-27 3h3.3v3.3H33zm12 0h3.3v3.3H45zm15 0h3.3v3.3H60zm-27 3h3.3v3.3H33zm24 0h6.3v3.3H57zm-24 3h3.3v3.3H33zm27 0h3.3v3.3H60z"
            />
            <Path
                fill="#FFF9EC"
                d="M27 30h12.3v3.3H27zm-6 3h24.3v3.3H21zm0 3h12.3v3.3H21zm15 0h12.3v3.3H36zm-18 3h30.3v3.3H18zm-3 3h24.3v3.3H15zm27 0h9.3v3.3H42zm-27 3h15.3v3.3H15zm18 0h15.3v3.3H33zm-18 3h33.3v3.3H15zm3 3h18.3v3.3H18zm21 0h6.3v3.3H39zm-18 3h24.3v3.3H21zm3 3h15.3v3.3H24z"
            />
            <Path
                fill="#9AD2D6"
                d="M45 33h18.3v3.3H45zm9 3h21.3v3.3H54zm15 3h9.3v3.3H69zm-57 3h3.3v3.3H12zm63 0h9.3v3.3H75zm-63 3h3.3v3.3H12zm66 0h6.3v3.3H78zm-66 3h3.3v3.3H12zm69 0h3.3v3.3H81zm-69 3h3.3v3.3H12zm69 0h3.3v3.3H81zm-69 3h6.3v3.3H12zm66 0h6.3v3.3H78zm-63 3h6.3v3.3H15zm60 0h6.3v3.3H75zm-54 3h9.3v3.3H21zm45 0h9.3v3.3H66zm-36 3h36.3v3.3H30z"
            />
            <Path fill="#E9D5B0" d="M33 36h3.3v3.3H33zm6 6h3.3v3.3H39zm-9 3h3.3v3.3H30zm6 6h3.3v3.3H36z" />
            <Path
                fill="#DE6A1B"
                d="M48 36h6.3v3.3H48zm0 3h6.3v3.3H48zm15 0h3.3v3.3H63zm-12 3h3.3v3.3H51zm12 0h12.3v3.3H63zm-15 3h6.3v3.3H48zm15 0h3.3v3.3H63zm12 0h3.3v3.3H75zm-27 3h9.3v3.3H48zm27 0h6.3v3.3H75zm-60 3h3.3v3.3H15zm30 0h12.3v3.3H45zm18 0h3.3v3.3H63zm12 0h6.3v3.3H75zm-57 3h3.3v3.3H18zm27 0h3.3v3.3H45zm12 0h21.3v3.3H57zm-36 3h3.3v3.3H21zm18 0h9.3v3.3H39zm18 0h18.3v3.3H57zm-27 3h36.3v3.3H30z"
            />
            <Path
                fill="#EBA421"
                d="M54 39h9.3v3.3H54zm0 3h9.3v3.3H54zm0 3h9.3v3.3H54zm12 0h9.3v3.3H66zm0 3h9.3v3.3H66zm0 3h9.3v3.3H66zm-18 3h9.3v3.3H48zm0 3h9.3v3.3H48z"
            />
            <Path fill="#5DB04B" d="M66 39h3.3v3.3H66zm-6 9h6.3v3.3H60zm0 3h3.3v3.3H60z" />
            <Path
                fill="#1F7382"
                d="M9 42h3.3v3.3H9zm75 0h3.3v3.3H84zM3 45h9.3v3.3H3zm81 0h9.3v3.3H84zM3 48h3.3v3.3H3zm87 0h3.3v3.3H90zM3 51h3.3v3.3H3zm87 0h3.3v3.3H90zM3 54h9.3v3.3H3zm81 0h9.3v3.3H84zM6 57h6.3v3.3H6zm75 0h9.3v3.3H81zm-6 3h9.3v3.3H75zm0 3h9.3v3.3H75zm-3 3h9.3v3.3H72zm-3 3h9.3v3.3H69zm-3 3h9.3v3.3H66zm-6 3h12.3v3.3H60zm-6 3h15.3v3.3H54zm-6 3h9.3v3.3H48z"
            />
            <Path fill="#2F8A46" d="M57 48h3.3v3.3H57zm0 3h3.3v3.3H57z" />
            <Path
                fill="#2B93A1"
                d="M12 57h3.3v3.3H12zm0 3h9.3v3.3H12zm0 3h18.3v3.3H12zm54 0h9.3v3.3H66zm-51 3h57.3v3.3H15zm3 3h51.3v3.3H18zm3 3h30.3v3.3H21zm33 0h12.3v3.3H54zm-30 3h18.3v3.3H24zm30 0h6.3v3.3H54zm-3 3h3.3v3.3H51z"
            />
            <Path fill="#A9D864" d="M51 72h3.3v3.3H51zm-9 3h12.3v3.3H42zm3 3h6.3v3.3H45z" />
            <Path fill="#E5482B" d="M15 75h3.3v3.3H15zm0 3h30.3v3.3H15zm3 3h30.3v3.3H18zm6 3h21.3v3.3H24z" />
        </Svg>
    );
}
