import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisineNoodles(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Path
                fill="#1B1840"
                d="M78 3h12.3v3.3H78zM54 6h6.3v3.3H54zm9 0h15.3v3.3H63zm27 0h3.3v3.3H90zM39 9h15.3v3.3H39zm21 0h3.3v3.3H60zm21 0h9.3v3.3H81zm-51 3h9.3v3.3H30zm36 0h15.3v3.3H66zm21 0h3.3v3.3H87zm-60 3h3.3v3.3H27zm33 0h27.3v3.3H60zm30 0h3.3v3.3H90zm-66 3h3.3v3.3H24zm66 0h3.3v3.3H90zm-66 3h3.3v3.3H24zm39 0h27.3v3.3H63zm-39 3h3.3v3.3H24zm9 0h3.3v3.3H33zm27 0h3.3v3.3H60zm-42 3h18.3v3.3H18zm42 0h3.3v3.3H60zm-48 3h6.3v3.3H12zm15 0h3.3v3.3H27zm6 0h3.3v3.3H33zm27 0h3.3v3.3H60zm6 0h9.3v3.3H66zM9 33h3.3v3.3H9zm18 0h3.3v3.3H27zm6 0h3.3v3.3H33zm24 0h3.3v3.3H57zm6 0h3.3v3.3H63zm12 0h3.3v3.3H75zM9 36h3.3v3.3H9zm18 0h9.3v3.3H27zm30 0h6.3v3.3H57zm21 0h3.3v3.3H78zm-66 3h3.3v3.3H12zm45 0h3.3v3.3H57zm24 0h3.3v3.3H81zm-69 3h3.3v3.3H12zm45 0h3.3v3.3H57zm24 0h3.3v3.3H81zM9 45h6.3v3.3H9zm48 0h3.3v3.3H57zm24 0h6.3v3.3H81zM6 48h3.3v3.3H6zm81 0h3.3v3.3H87zM6 51h3.3v3.3H6zm81 0h3.3v3.3H87zM6 54h3.3v3.3H6zm81 0h3.3v3.3H87zM9 57h3.3v3.3H9zm75 0h3.3v3.3H84zM9 60h3.3v3.3H9zm75 0h3.3v3.3H84zM9 63h3.3v3.3H9zm75 0h3.3v3.3H84zm-72 3h3.3v3.3H12zm69 0h3.3v3.3H81zm-66 3h3.3v3.3H15zm63 0h3.3v3.3H78zm-60 3h3.3v3.3H18zm57 0h3.3v3.3H75zm-54 3h3.3v3.3H21zm51 0h3.3v3.3H72zm-48 3h6.3v3.3H24zm42 0h6.3v3.3H66zm-36 3h6.3v3.3H30zm30 0h6.3v3.3H60zm-27 3h3.3v3.3H33zm27 0h3.3v3.3H60zm-24 3h24.3v3.3H36z"
            />
            <Path
                fill="#AC6436"
                d="M78 6h12.3v3.3H78zM63 9h18.3v3.3H63zm-3 3h6.3v3.3H60zm-30 3h9.3v3.3H30zm-3 3h9.3v3.3H27z"
            />
            <Path
                fill="#EBA421"
                d="M54 9h6.3v3.3H54zm-12 3h6.3v3.3H42zm12 0h6.3v3.3H54zm-12 3h6.3v3.3H42zm12 0h6.3v3.3H54zm-12 3h6.3v3.3H42zm12 0h3.3v3.3H54zm-12 6h6.3v3.3H42zm12 0h6.3v3.3H54zm-12 3h6.3v3.3H42zm12 0h6.3v3.3H54zm-12 3h6.3v3.3H42zm12 0h6.3v3.3H54zm-12 3h6.3v3.3H42zm12 0h3.3v3.3H54zm-12 3h6.3v3.3H42zm9 0h6.3v3.3H51zm-9 3h6.3v3.3H42zm9 0h6.3v3.3H51zm-9 3h3.3v3.3H42zm9 0h6.3v3.3H51zm-24 3h3.3v3.3H27zm15 0h3.3v3.3H42zm9 0h6.3v3.3H51z"
            />
            <Path
                fill="#FFC93C"
                d="M39 12h3.3v3.3H39zm9 0h6.3v3.3H48zm-9 3h3.3v3.3H39zm9 0h6.3v3.3H48zm-12 3h6.3v3.3H36zm12 0h6.3v3.3H48zm-12 6h6.3v3.3H36zm12 0h6.3v3.3H48zm-12 3h6.3v3.3H36zm12 0h6.3v3.3H48zm-12 3h6.3v3.3H36zm12 0h6.3v3.3H48zm-12 3h6.3v3.3H36zm12 0h6.3v3.3H48zm-12 3h6.3v3.3H36zm12 0h3.3v3.3H48zm-18 3h12.3v3.3H30zm18 0h3.3v3.3H48zm-24 3h18.3v3.3H24zm21 0h6.3v3.3H45zm-24 3h6.3v3.3H21zm9 0h12.3v3.3H30zm15 0h6.3v3.3H45z"
            />
            <Path fill="#C0742C" d="M87 15h3.3v3.3H87zm-30 3h33.3v3.3H57zm-30 3h36.3v3.3H27zm0 3h6.3v3.3H27z" />
            <Path
                fill="#2F8A46"
                d="M18 30h9.3v3.3H18zm-6 3h15.3v3.3H12zm0 3h15.3v3.3H12zm3 3h15.3v3.3H15zm0 3h9.3v3.3H15zm0 3h6.3v3.3H15z"
            />
            <Path
                fill="#FFF9EC"
                d="M66 33h9.3v3.3H66zm-3 3h15.3v3.3H63zm-3 3h6.3v3.3H60zm12 0h6.3v3.3H72zm-12 3h6.3v3.3H60zm15 0h3.3v3.3H75zm-15 3h6.3v3.3H60zm15 0h3.3v3.3H75zM42 60h3.3v3.3H42zm15 0h3.3v3.3H57zm-36 3h3.3v3.3H21zm9 0h3.3v3.3H30zm9 0h3.3v3.3H39zm6 0h3.3v3.3H45zm9 0h3.3v3.3H54zm6 0h3.3v3.3H60zm-27 3h6.3v3.3H33zm15 0h6.3v3.3H48z"
            />
            <Path fill="#F08324" d="M66 39h6.3v3.3H66zm0 3h9.3v3.3H66zm0 3h9.3v3.3H66z" />
            <Path fill="#E9D5B0" d="M78 39h3.3v3.3H78zm0 3h3.3v3.3H78zm0 3h3.3v3.3H78z" />
            <Path
                fill="#E5482B"
                d="M9 48h78.3v3.3H9zm0 3h78.3v3.3H9zm0 3h78.3v3.3H9zm3 3h63.3v3.3H12zm0 3h30.3v3.3H12zm33 0h12.3v3.3H45zm15 0h15.3v3.3H60zm-48 3h9.3v3.3H12zm12 0h6.3v3.3H24zm9 0h6.3v3.3H33zm9 0h3.3v3.3H42zm6 0h6.3v3.3H48zm9 0h3.3v3.3H57zm6 0h9.3v3.3H63zm-48 3h18.3v3.3H15zm24 0h9.3v3.3H39zm15 0h15.3v3.3H54zm-36 3h48.3v3.3H18zm3 3h42.3v3.3H21zm3 3h36.3v3.3H24zm6 3h21.3v3.3H30z"
            />
            <Path
                fill="#B9321C"
                d="M75 57h9.3v3.3H75zm0 3h9.3v3.3H75zm-3 3h12.3v3.3H72zm-3 3h12.3v3.3H69zm-3 3h12.3v3.3H66zm-3 3h12.3v3.3H63zm-3 3h12.3v3.3H60zm-9 3h15.3v3.3H51zm-15 3h24.3v3.3H36zm0 3h24.3v3.3H36z"
            />
        </Svg>
    );
}
