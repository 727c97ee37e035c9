import {existsSync} from 'node:fs';
import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {fromRoot, visitAppCode} from '../support/sources';

// What Hermes or React Native's set-up code defines. Check both before adding a name.
const PHONE_GLOBALS =
    `AbortController Array Boolean Date Error Infinity Intl JSON Map Math NaN Number
    Object Promise RegExp Set String Symbol Uint8Array Uint16Array Uint32Array WeakMap
    cancelAnimationFrame clearTimeout decodeURIComponent encodeURIComponent parseFloat parseInt
    requestAnimationFrame require setTimeout undefined`.split(/\s+/);

// Chromium and Node have these, so no other test would notice that a phone does not.
const MISSING_METHODS = `toSorted groupBy withResolvers fromAsync isWellFormed toWellFormed union
    intersection difference symmetricDifference isSubsetOf isSupersetOf isDisjointFrom
    throwIfAborted canParse searchParams Segmenter DisplayNames ListFormat PluralRules
    RelativeTimeFormat Locale`.split(/\s+/);

// The strings that an expression can come to.
const outcomes = node => {
    switch (node?.type) {
        case 'StringLiteral':
            return [node.value];
        case 'JSXExpressionContainer':
            return outcomes(node.expression);
        case 'ConditionalExpression':
            return [...outcomes(node.consequent), ...outcomes(node.alternate)];
        case 'LogicalExpression':
            return [...outcomes(node.left), ...outcomes(node.right)];
        default:
            return [];
    }
};

const used = {globals: new Set(), members: new Set(), icons: [], fonts: [], elements: []};
visitAppCode({
    Program({scope}) {
        Object.keys(scope.globals).forEach(name => used.globals.add(name));
    },
    'MemberExpression|OptionalMemberExpression'({node}) {
        used.members.add(node.property.name);
    },
    JSXAttribute({node, parent}) {
        if (node.name.name === (parent.name.name === 'Icon' ? 'name' : 'icon')) {
            used.icons.push(...outcomes(node.value));
        }
    },
    JSXOpeningElement({node}) {
        const props = node.attributes
            .filter(({name}) => name)
            .map(({name, value}) => [name.name, value]);
        used.elements.push({tag: node.name.name, props: Object.fromEntries(props)});
    },
    ObjectProperty({node}) {
        ({icon: used.icons, fontFamily: used.fonts})[node.key.name]?.push?.(
            ...outcomes(node.value)
        );
    }
});

test('the app uses no built-in that Hermes lacks', () => {
    expect([...used.globals].filter(name => !PHONE_GLOBALS.includes(name))).toEqual([]);
    expect(MISSING_METHODS.filter(name => used.members.has(name))).toEqual([]);
    expect(used.members).toContain('toFixed');
});

test('no view is hidden from screen readers in a way that makes Android re-parent its children', () => {
    const toggled = used.elements.filter(({tag, props}) => tag === 'View' && props['aria-hidden']);
    expect(toggled).not.toEqual([]);
    expect(toggled.filter(({props}) => props.collapsable?.expression.value !== false)).toEqual([]);
});

test('no Text relies on aria-live, which Android reads only on a View', () => {
    const tags = used.elements.filter(({props}) => props['aria-live']).map(({tag}) => tag);
    expect(new Set(tags)).toEqual(new Set(['View']));
});

test('every icon that the app names is in the icon font', () => {
    expect(used.icons).toContain('cog-outline');
    expect(used.icons.filter(name => !(name in glyphMap))).toEqual([]);
});

test('every font that the app names is among the assets that Gradle packages', () => {
    expect(used.fonts).toContain('Poppins-Regular');
    expect(
        used.fonts.filter(font => !existsSync(fromRoot(`assets/android/fonts/${font}.ttf`)))
    ).toEqual([]);
});
