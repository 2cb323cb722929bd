import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisineKebab(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Path
                fill="#1B1840"
                d="M51 3h3.3v3.3H51zm9 0h3.3v3.3H60zM48 6h3.3v3.3H48zm6 0h6.3v3.3H54zm9 0h3.3v3.3H63zM45 9h3.3v3.3H45zm18 0h3.3v3.3H63zm-21 3h3.3v3.3H42zm21 0h3.3v3.3H63zm-21 3h3.3v3.3H42zm24 0h3.3v3.3H66zm-30 3h9.3v3.3H36zm30 0h3.3v3.3H66zm18 0h3.3v3.3H84zm-51 3h3.3v3.3H33zm30 0h3.3v3.3H63zm6 0h9.3v3.3H69zm12 0h3.3v3.3H81zm6 0h3.3v3.3H87zm-54 3h3.3v3.3H33zm27 0h3.3v3.3H60zm6 0h3.3v3.3H66zm12 0h3.3v3.3H78zm6 0h3.3v3.3H84zm-54 3h3.3v3.3H30zm24 0h6.3v3.3H54zm9 0h3.3v3.3H63zm21 0h3.3v3.3H84zm-57 3h3.3v3.3H27zm30 0h3.3v3.3H57zm6 0h3.3v3.3H63zm24 0h3.3v3.3H87zm-63 3h3.3v3.3H24zm30 0h3.3v3.3H54zm9 0h3.3v3.3H63zm24 0h3.3v3.3H87zm-63 3h3.3v3.3H24zm24 0h6.3v3.3H48zm12 0h3.3v3.3H60zm27 0h3.3v3.3H87zm-63 3h3.3v3.3H24zm24 0h3.3v3.3H48zm9 0h3.3v3.3H57zm27 0h3.3v3.3H84zm-63 3h3.3v3.3H21zm27 0h3.3v3.3H48zm6 0h6.3v3.3H54zm27 0h3.3v3.3H81zm-63 3h3.3v3.3H18zm27 0h3.3v3.3H45zm6 0h3.3v3.3H51zm24 0h6.3v3.3H75zm-60 3h3.3v3.3H15zm24 0h6.3v3.3H39zm9 0h3.3v3.3H48zm27 0h3.3v3.3H75zm-63 3h3.3v3.3H12zm27 0h3.3v3.3H39zm9 0h3.3v3.3H48zm21 0h6.3v3.3H69zM9 54h3.3v3.3H9zm27 0h3.3v3.3H36zm9 0h6.3v3.3H45zm27 0h3.3v3.3H72zM9 57h3.3v3.3H9zm24 0h3.3v3.3H33zm9 0h3.3v3.3H42zm27 0h3.3v3.3H69zM9 60h3.3v3.3H9zm24 0h3.3v3.3H33zm6 0h3.3v3.3H39zm30 0h3.3v3.3H69zm-57 3h3.3v3.3H12zm18 0h3.3v3.3H30zm6 0h6.3v3.3H36zm27 0h6.3v3.3H63zM9 66h3.3v3.3H9zm9 0h3.3v3.3H18zm9 0h3.3v3.3H27zm6 0h3.3v3.3H33zm30 0h3.3v3.3H63zM6 69h3.3v3.3H6zm9 0h3.3v3.3H15zm6 0h6.3v3.3H21zm12 0h3.3v3.3H33zm27 0h3.3v3.3H60zM6 72h3.3v3.3H6zm9 0h3.3v3.3H15zm15 0h3.3v3.3H30zm24 0h6.3v3.3H54zM6 75h3.3v3.3H6zm6 0h3.3v3.3H12zm18 0h3.3v3.3H30zm24 0h3.3v3.3H54zM9 78h3.3v3.3H9zm24 0h3.3v3.3H33zm21 0h3.3v3.3H54zm-21 3h3.3v3.3H33zm18 0h3.3v3.3H51zm-21 3h3.3v3.3H30zm9 0h12.3v3.3H39zm-12 3h3.3v3.3H27zm9 0h3.3v3.3H36zm-9 3h3.3v3.3H27zm6 0h3.3v3.3H33zm-3 3h3.3v3.3H30z"
            />
            <Path
                fill="#AC6436"
                d="M51 6h3.3v3.3H51zm-3 3h9.3v3.3H48zm-3 3h18.3v3.3H45zm0 3h3.3v3.3H45zm6 0h15.3v3.3H51zm-6 3h9.3v3.3H45zm15 0h6.3v3.3H60zm-12 3h15.3v3.3H48zm3 3h9.3v3.3H51zm18 0h9.3v3.3H69zm-36 3h6.3v3.3H33zm33 0h18.3v3.3H66zm-36 3h12.3v3.3H30zm36 0h3.3v3.3H66zm9 0h12.3v3.3H75zm-48 3h9.3v3.3H27zm12 0h9.3v3.3H39zm27 0h12.3v3.3H66zm15 0h6.3v3.3H81zm-54 3h21.3v3.3H27zm42 0h6.3v3.3H69zm9 0h9.3v3.3H78zm-51 3h9.3v3.3H27zm15 0h6.3v3.3H42zm33 0h9.3v3.3H75zm-42 3h15.3v3.3H33zm42 0h6.3v3.3H75zm-39 3h9.3v3.3H36zm18 0h9.3v3.3H54zm-36 3h6.3v3.3H18zm33 0h15.3v3.3H51zm-36 3h12.3v3.3H15zm36 0h3.3v3.3H51zm6 0h12.3v3.3H57zm-45 3h6.3v3.3H12zm12 0h6.3v3.3H24zm27 0h12.3v3.3H51zm15 0h6.3v3.3H66zm-54 3h21.3v3.3H12zm39 0h18.3v3.3H51zm-39 3h9.3v3.3H12zm15 0h6.3v3.3H27zm30 0h12.3v3.3H57zm-42 3h15.3v3.3H15zm27 0h3.3v3.3H42zm18 0h3.3v3.3H60zm-39 3h6.3v3.3H21zm15 0h12.3v3.3H36zm0 3h6.3v3.3H36zm9 0h6.3v3.3H45zm-12 3h6.3v3.3H33zm9 0h12.3v3.3H42zm-9 3h12.3v3.3H33zm18 0h3.3v3.3H51zm-15 3h18.3v3.3H36zm3 3h12.3v3.3H39z"
            />
            <Path fill="#F4C27A" d="M60 6h3.3v3.3H60zm-3 3h6.3v3.3H57zm27 12h3.3v3.3H84zm-3 3h3.3v3.3H81z" />
            <Path
                fill="#6B3620"
                d="M48 15h3.3v3.3H48zm6 3h6.3v3.3H54zm15 12h6.3v3.3H69zm-33 3h3.3v3.3H36zm42 0h3.3v3.3H78zm-3 3h3.3v3.3H75zm-39 3h6.3v3.3H36zm18 12h3.3v3.3H54zm-36 3h6.3v3.3H18zm45 0h3.3v3.3H63zm-42 6h6.3v3.3H21zm21 9h3.3v3.3H42zm-3 3h3.3v3.3H39zm6 3h6.3v3.3H45z"
            />
            <Path
                fill="#5DB04B"
                d="M36 21h12.3v3.3H36zm0 3h6.3v3.3H36zm9 0h6.3v3.3H45zm-6 3h15.3v3.3H39zm3 3h15.3v3.3H42zm6 3h6.3v3.3H48z"
            />
            <Path fill="#A9D864" d="M42 24h3.3v3.3H42z" />
            <Path
                fill="#E5482B"
                d="M63 36h6.3v3.3H63zm-3 3h6.3v3.3H60zm9 0h6.3v3.3H69zm-45 3h9.3v3.3H24zm36 0h15.3v3.3H60zm-39 3h6.3v3.3H21zm9 0h6.3v3.3H30zm33 0h12.3v3.3H63zm-39 3h15.3v3.3H24zm42 0h9.3v3.3H66zm-39 3h12.3v3.3H27zm3 3h6.3v3.3H30z"
            />
            <Path fill="#FFC7A8" d="M66 39h3.3v3.3H66zm-39 6h3.3v3.3H27z" />
            <Path
                fill="#A560AE"
                d="M45 57h6.3v3.3H45zm-3 3h6.3v3.3H42zm9 0h6.3v3.3H51zm-6 3h6.3v3.3H45zm9 0h6.3v3.3H54zm-6 3h6.3v3.3H48zm9 0h6.3v3.3H57zm-6 3h9.3v3.3H51z"
            />
            <Path fill="#EBCDEF" d="M48 60h3.3v3.3H48zm3 3h3.3v3.3H51zm3 3h3.3v3.3H54z" />
            <Path
                fill="#C0742C"
                d="M12 66h6.3v3.3H12zm-3 3h6.3v3.3H9zm0 3h6.3v3.3H9zm0 3h3.3v3.3H9zm27 6h3.3v3.3H36zm-3 3h6.3v3.3H33zm-3 3h6.3v3.3H30zm0 3h3.3v3.3H30z"
            />
        </Svg>
    );
}
