import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisineSushi(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Path
                fill="#1B1840"
                d="M81 6h6.3v3.3H81zM66 9h15.3v3.3H66zm21 0h3.3v3.3H87zm-33 3h12.3v3.3H54zm30 0h3.3v3.3H84zm-45 3h15.3v3.3H39zm30 0h15.3v3.3H69zm-42 3h12.3v3.3H27zm30 0h12.3v3.3H57zm21 0h12.3v3.3H78zm-63 3h12.3v3.3H15zm27 0h15.3v3.3H42zm18 0h18.3v3.3H60zm30 0h3.3v3.3H90zm-78 3h3.3v3.3H12zm18 0h30.3v3.3H30zm54 0h6.3v3.3H84zm-69 3h24.3v3.3H15zm48 0h21.3v3.3H63zm-48 3h6.3v3.3H15zm30 0h18.3v3.3H45zm24 0h6.3v3.3H69zm-57 3h3.3v3.3H12zm12 0h21.3v3.3H24zm39 0h6.3v3.3H63zm12 0h9.3v3.3H75zm-60 3h24.3v3.3H15zm45 0h3.3v3.3H60zm24 0h3.3v3.3H84zm-69 3h9.3v3.3H15zm24 0h9.3v3.3H39zm18 0h3.3v3.3H57zm30 0h3.3v3.3H87zm-75 3h3.3v3.3H12zm36 0h3.3v3.3H48zm6 0h3.3v3.3H54zm36 0h3.3v3.3H90zM9 45h3.3v3.3H9zm42 0h6.3v3.3H51zm39 0h3.3v3.3H90zM6 48h3.3v3.3H6zm48 0h3.3v3.3H54zm36 0h3.3v3.3H90zM3 51h3.3v3.3H3zm51 0h3.3v3.3H54zm36 0h3.3v3.3H90zM3 54h3.3v3.3H3zm51 0h3.3v3.3H54zm36 0h3.3v3.3H90zM3 57h3.3v3.3H3zm51 0h3.3v3.3H54zm36 0h3.3v3.3H90zM6 60h3.3v3.3H6zm45 0h6.3v3.3H51zm39 0h3.3v3.3H90zM6 63h3.3v3.3H6zm45 0h6.3v3.3H51zm39 0h3.3v3.3H90zM9 66h3.3v3.3H9zm42 0h6.3v3.3H51zm36 0h3.3v3.3H87zM6 69h6.3v3.3H6zm42 0h12.3v3.3H48zm36 0h6.3v3.3H84zM3 72h3.3v3.3H3zm87 0h3.3v3.3H90zM3 75h3.3v3.3H3zm87 0h3.3v3.3H90zM3 78h3.3v3.3H3zm87 0h3.3v3.3H90zM6 81h12.3v3.3H6zm21 0h42.3v3.3H27zm51 0h12.3v3.3H78zm-60 3h9.3v3.3H18zm51 0h9.3v3.3H69z"
            />
            <Path
                fill="#E5482B"
                d="M81 9h6.3v3.3H81zm-15 3h18.3v3.3H66zm-12 3h15.3v3.3H54zm-15 3h18.3v3.3H39zm-12 3h15.3v3.3H27zm-12 3h15.3v3.3H15z"
            />
            <Path
                fill="#B9321C"
                d="M78 21h12.3v3.3H78zm-18 3h24.3v3.3H60zm-21 3h24.3v3.3H39zm-18 3h24.3v3.3H21zm-6 3h9.3v3.3H15z"
            />
            <Path
                fill="#2F5C48"
                d="M69 33h6.3v3.3H69zm-6 3h3.3v3.3H63zm15 0h6.3v3.3H78zm-51 3h9.3v3.3H27zm33 0h3.3v3.3H60zm24 0h3.3v3.3H84zm-57 3h9.3v3.3H27zm30 0h3.3v3.3H57zm30 0h3.3v3.3H87zm-60 3h9.3v3.3H27zm30 0h3.3v3.3H57zm30 0h3.3v3.3H87zm-60 3h9.3v3.3H27zm30 0h3.3v3.3H57zm27 0h6.3v3.3H84zm-57 3h9.3v3.3H27zm30 0h9.3v3.3H57zm24 0h9.3v3.3H81zm-54 3h9.3v3.3H27zm30 0h33.3v3.3H57zm-30 3h9.3v3.3H27zm30 0h33.3v3.3H57zm-30 3h9.3v3.3H27zm30 0h3.3v3.3H57zm6 0h27.3v3.3H63zm-36 3h9.3v3.3H27zm30 0h3.3v3.3H57zm6 0h27.3v3.3H63zm-36 3h9.3v3.3H27zm30 0h30.3v3.3H57zm-30 3h9.3v3.3H27zm36 0h21.3v3.3H63z"
            />
            <Path
                fill="#FFF9EC"
                d="M66 36h12.3v3.3H66zm-3 3h21.3v3.3H63zm-3 3h6.3v3.3H60zm18 0h9.3v3.3H78zm-18 3h6.3v3.3H60zm21 0h6.3v3.3H81zm-21 3h9.3v3.3H60zm12 0h12.3v3.3H72zm-6 3h15.3v3.3H66zm-51 6h12.3v3.3H15zm21 0h12.3v3.3H36zM9 60h18.3v3.3H9zm27 0h15.3v3.3H36zM9 63h18.3v3.3H9zm27 0h15.3v3.3H36z"
            />
            <Path
                fill="#FF8459"
                d="M24 39h3.3v3.3H24zm12 0h3.3v3.3H36zm-21 3h12.3v3.3H15zm21 0h12.3v3.3H36zm30 0h9.3v3.3H66zm-54 3h12.3v3.3H12zm24 0h15.3v3.3H36zm30 0h9.3v3.3H66zM9 48h6.3v3.3H9zm9 0h3.3v3.3H18zm6 0h3.3v3.3H24zm12 0h3.3v3.3H36zm6 0h12.3v3.3H42zm27 0h3.3v3.3H69zM6 51h6.3v3.3H6zm9 0h12.3v3.3H15zm21 0h18.3v3.3H36zM6 54h21.3v3.3H6zm30 0h18.3v3.3H36zM6 57h9.3v3.3H6zm42 0h6.3v3.3H48z"
            />
            <Path fill="#5DB04B" d="M75 42h3.3v3.3H75zm0 3h6.3v3.3H75z" />
            <Path
                fill="#FFC7A8"
                d="M24 45h3.3v3.3H24zm-9 3h3.3v3.3H15zm6 0h3.3v3.3H21zm18 0h3.3v3.3H39zm-27 3h3.3v3.3H12z"
            />
            <Path fill="#2F8A46" d="M60 60h3.3v3.3H60zm0 3h3.3v3.3H60z" />
            <Path fill="#E9D5B0" d="M12 66h15.3v3.3H12zm24 0h15.3v3.3H36zm-21 3h12.3v3.3H15zm21 0h12.3v3.3H36z" />
            <Path
                fill="#E39A45"
                d="M12 69h3.3v3.3H12zm48 0h3.3v3.3H60zM6 72h84.3v3.3H6zm0 3h84.3v3.3H6zm0 3h84.3v3.3H6z"
            />
            <Path fill="#C0742C" d="M18 81h9.3v3.3H18zm51 0h9.3v3.3H69z" />
        </Svg>
    );
}
