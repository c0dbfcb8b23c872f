import { Screen } from '../components/Screen.jsx';
import { Section } from '../components/Section.jsx';
import { Text } from '../components/Text.jsx';
import { PRIVACY_SECTIONS, TERMS_SECTIONS } from '../constants/legal.js';

function LegalScreen({ title, sections }) {
  return (
    <Screen title={title}>
      {sections.map(section => (
        <Section key={section.title} title={section.title}>
          <Text>{section.text}</Text>
        </Section>
      ))}
    </Screen>
  );
}

export const TermsScreen = () => <LegalScreen title="Terms" sections={TERMS_SECTIONS} />;
export const PrivacyScreen = () => <LegalScreen title="Privacy" sections={PRIVACY_SECTIONS} />;
