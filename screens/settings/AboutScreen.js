import {ACCEPTABLE_USE, CREDITS, MOCK_FLAG, PRIVACY} from '../../assets/texts';
import {Card, Page, Prose} from '../components';

const SECTIONS = {
    'Acceptable use': ACCEPTABLE_USE,
    'Positions stay flagged': MOCK_FLAG,
    'What leaves the phone': PRIVACY,
    Credits: CREDITS
};

const AboutScreen = () => (
    <Page title="About">
        {Object.entries(SECTIONS).map(([title, text]) => (
            <Card key={title} title={title}>
                <Prose>{text}</Prose>
            </Card>
        ))}
    </Page>
);

export default AboutScreen;
