import { useNavigation } from '@react-navigation/native';
import { Image, StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/Card.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Section } from '../../components/Section.jsx';
import { RADII } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { usePhotoUri } from '../../hooks/usePhotoUri.js';
import { useProjectRecords } from '../../hooks/useRecords.js';
import { formatDate } from '../../utils/text/formatDate.js';
import { comparePins } from '../../utils/value/comparePins.js';
import { describeWholePhoto } from '../../utils/value/luminance.js';

function Thumbnail({ name }) {
  const { surfaceMuted } = useColors();
  const uri = usePhotoUri(name);
  return (
    <Image
      source={{ uri }}
      resizeMethod="resize"
      style={[styles.thumbnail, { backgroundColor: surfaceMuted }]}
    />
  );
}

export function ProjectValueChecks({ projectId }) {
  const navigation = useNavigation();
  const checks = useProjectRecords('valueChecks', projectId);
  return (
    <Section title="Value checks">
      <ListCard>
        {checks.map(check => (
          <ListRow
            key={check.id}
            title={comparePins(check.pins)?.headline ?? describeWholePhoto(check)}
            subtitle={formatDate(check.createdAt)}
            picture={
              <View style={styles.thumbnails}>
                <Thumbnail name={check.originalPath} />
                <Thumbnail name={check.grayscalePath} />
              </View>
            }
            onPress={() => navigation.navigate('ValueCheck', { valueCheckId: check.id })}
          />
        ))}
        <ListRow
          icon="plus"
          color="primary"
          title="Check fabric values"
          trailing={null}
          onPress={() => navigation.navigate('ValueCheck', { projectId })}
        />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', borderRadius: RADII.sm, overflow: 'hidden' },
  thumbnail: { width: 44, height: 44 },
});
