import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {SvgProps} from 'react-native-svg';
export default function SvgCuisineBakery(props: SvgProps): ReactElement {
    return (
        <Svg viewBox="0 0 96 96" {...props}>
            <Path
                fill="#1B1840"
                d="M39 18h15.3v3.3H39zm-6 3h6.3v3.3H33zm21 0h12.3v3.3H54zm-24 3h3.3v3.3H30zm36 0h9.3v3.3H66zm-39 3h3.3v3.3H27zm48 0h3.3v3.3H75zm-51 3h3.3v3.3H24zm54 0h3.3v3.3H78zm-57 3h3.3v3.3H21zm60 0h3.3v3.3H81zm-63 3h3.3v3.3H18zm63 0h3.3v3.3H81zm-66 3h3.3v3.3H15zm69 0h3.3v3.3H84zm-72 3h3.3v3.3H12zm75 0h3.3v3.3H87zm-75 3h3.3v3.3H12zm78 0h3.3v3.3H90zM9 48h3.3v3.3H9zm81 0h3.3v3.3H90zM9 51h3.3v3.3H9zm84 0h3.3v3.3H93zM9 54h3.3v3.3H9zm84 0h3.3v3.3H93zM9 57h3.3v3.3H9zm48 0h6.3v3.3H57zm12 0h6.3v3.3H69zm24 0h3.3v3.3H93zM9 60h3.3v3.3H9zm42 0h6.3v3.3H51zm12 0h6.3v3.3H63zm12 0h6.3v3.3H75zm15 0h3.3v3.3H90zM9 63h3.3v3.3H9zm33 0h9.3v3.3H42zm39 0h9.3v3.3H81zM9 66h3.3v3.3H9zm30 0h3.3v3.3H39zM9 69h3.3v3.3H9zm24 0h6.3v3.3H33zM9 72h3.3v3.3H9zm21 0h3.3v3.3H30zM9 75h3.3v3.3H9zm18 0h3.3v3.3H27zM9 78h3.3v3.3H9zm18 0h3.3v3.3H27zm-15 3h3.3v3.3H12zm12 0h3.3v3.3H24zm-9 3h9.3v3.3H15z"
            />
            <Path
                fill="#F0AE55"
                d="M39 21h15.3v3.3H39zm-6 3h27.3v3.3H33zm-3 3h6.3v3.3H30zm18 0h12.3v3.3H48zm-21 3h6.3v3.3H27zm9 0h24.3v3.3H36zm-12 3h6.3v3.3H24zm9 0h27.3v3.3H33zm-9 3h18.3v3.3H24zm24 0h12.3v3.3H48zm-24 3h36.3v3.3H24zm3 3h33.3v3.3H27zm3 3h30.3v3.3H30zm3 3h27.3v3.3H33zm0 3h27.3v3.3H33zm3 3h24.3v3.3H36zm3 3h18.3v3.3H39zm3 3h9.3v3.3H42z"
            />
            <Path
                fill="#C0742C"
                d="M60 24h3.3v3.3H60zm0 3h3.3v3.3H60zm0 3h3.3v3.3H60zm0 3h3.3v3.3H60zm-39 3h3.3v3.3H21zm39 0h3.3v3.3H60zm-39 3h3.3v3.3H21zm39 0h3.3v3.3H60zm21 0h3.3v3.3H81zm-60 3h6.3v3.3H21zm39 0h3.3v3.3H60zm21 0h6.3v3.3H81zm-57 3h6.3v3.3H24zm36 0h3.3v3.3H60zm18 0h12.3v3.3H78zm-51 3h6.3v3.3H27zm33 0h3.3v3.3H60zm18 0h12.3v3.3H78zm-48 3h3.3v3.3H30zm30 0h3.3v3.3H60zm15 0h18.3v3.3H75zm-45 3h6.3v3.3H30zm30 0h3.3v3.3H60zm12 0h21.3v3.3H72zm-39 3h6.3v3.3H33zm42 0h18.3v3.3H75zm-39 3h6.3v3.3H36zm45 0h9.3v3.3H81zm-69 3h3.3v3.3H12zm27 0h3.3v3.3H39zm-27 3h12.3v3.3H12zm0 3h21.3v3.3H12zm0 3h18.3v3.3H12zm0 3h15.3v3.3H12zm0 3h15.3v3.3H12zm3 3h9.3v3.3H15z"
            />
            <Path
                fill="#E39A45"
                d="M63 24h3.3v3.3H63zm0 3h12.3v3.3H63zm0 3h6.3v3.3H63zm9 0h6.3v3.3H72zm-9 3h9.3v3.3H63zm12 0h6.3v3.3H75zm-12 3h18.3v3.3H63zm-45 3h3.3v3.3H18zm45 0h18.3v3.3H63zm-48 3h6.3v3.3H15zm48 0h18.3v3.3H63zm-48 3h3.3v3.3H15zm6 0h3.3v3.3H21zm42 0h15.3v3.3H63zm-51 3h3.3v3.3H12zm6 0h9.3v3.3H18zm45 0h15.3v3.3H63zm-51 3h3.3v3.3H12zm6 0h12.3v3.3H18zm45 0h12.3v3.3H63zm-51 3h3.3v3.3H12zm6 0h12.3v3.3H18zm45 0h9.3v3.3H63zm-51 3h21.3v3.3H12zm51 0h6.3v3.3H63zm-51 3h24.3v3.3H12zm3 3h24.3v3.3H15zm9 3h15.3v3.3H24z"
            />
            <Path fill="#FFE08A" d="M36 27h12.3v3.3H36zm-3 3h3.3v3.3H33zm-3 3h3.3v3.3H30z" />
            <Path
                fill="#F4C27A"
                d="M69 30h3.3v3.3H69zm3 3h3.3v3.3H72zm-30 3h6.3v3.3H42zm-24 9h3.3v3.3H18zm-3 3h3.3v3.3H15zm0 3h3.3v3.3H15zm0 3h3.3v3.3H15z"
            />
        </Svg>
    );
}
