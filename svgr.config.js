module.exports = {
    native: true,
    typescript: true,
    dimensions: false,
    jsxRuntime: 'automatic',
    // react-native-svg has no `xmlns` prop, and a drawing scales only with its `viewBox`.
    svgoConfig: {plugins: [{name: 'preset-default', params: {overrides: {removeViewBox: false}}}, 'removeXMLNS']},
    template: ({imports, componentName, props, jsx}, {tpl}) => tpl`
        import type {ReactElement} from 'react';
        ${imports};
        export default function ${componentName}(${props}): ReactElement {
            return ${jsx};
        }
    `,
};
