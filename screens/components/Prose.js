import {Linking, StyleSheet, Text} from 'react-native';
import Markdown from 'react-native-markdown-display';
import {colors, fonts, space, typeScale} from './theme';

// The library would keep the line breaks of the source, and not tell screen readers of a link.
const rules = {
    softbreak: () => ' ',
    link: ({key, attributes}, words) => (
        <Text
            key={key}
            role="link"
            style={styles.link}
            onPress={() => Linking.openURL(attributes.href)}>
            {words}
        </Text>
    )
};

/** The app's own Markdown texts. Never give it text that a user typed. */
const Prose = ({children}) => (
    <Markdown rules={rules} style={styles}>
        {children}
    </Markdown>
);

/* eslint-disable react-native/no-unused-styles -- Markdown looks these up by name. */
const styles = StyleSheet.create({
    body: {...typeScale.body, gap: space.m, color: colors.text},
    paragraph: {flexDirection: 'column', flexWrap: 'nowrap', marginTop: 0, marginBottom: 0},
    strong: fonts.semiBold,
    link: {color: colors.primary, textDecorationLine: 'underline'},
    bullet_list: {gap: space.s},
    bullet_list_icon: {marginLeft: 0}
});

export default Prose;
