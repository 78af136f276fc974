import type { Tree } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { SPACE } from '@/core/theme';
import { openStory, openThenAndNow } from '../navigation/destinations';
import { TreeTags } from '../tags/TreeTags';
import { LastDone, PresentState } from './AtAGlance';
import { SectionHeading } from './Fact';
import { Portrait } from './Portrait';
import { PropertyFacts } from './PropertyFacts';

const OPENING_LENGTH = 160;

/** The story's first lines, cut after a word where the script has spaces. */
function openingOf(story: string): string {
  const letters = [
    ...story
      .slice(0, 8 * OPENING_LENGTH)
      .replace(/\s+/g, ' ')
      .trim(),
  ];
  const opening = letters.slice(0, OPENING_LENGTH).join('');
  return letters.length > OPENING_LENGTH ? `${opening.replace(/ \S{0,20}$/, '')}…` : opening;
}

function OverTheYears({ tree }: { tree: Tree }): ReactNode {
  const opening = openingOf(tree.story);
  return (
    <>
      <SectionHeading>Over the years</SectionHeading>
      {opening !== '' && <Text style={styles.block}>{opening}</Text>}
      <Row gap="s" wrap style={styles.block}>
        <View style={styles.button}>
          <Button
            look="outline"
            icon="book"
            label="Tree story"
            onPress={() => openStory(tree.id)}
          />
        </View>
        <View style={styles.button}>
          <Button
            look="outline"
            icon="calendar"
            label="Then and now"
            onPress={() => openThenAndNow(tree.id)}
          />
        </View>
      </Row>
    </>
  );
}

export function DetailsTab({
  tree,
  onAddPhoto,
}: {
  tree: Tree;
  onAddPhoto: () => void;
}): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <Portrait tree={tree} onAddPhoto={onAddPhoto} />
      <PresentState tree={tree} />
      <LastDone tree={tree} />
      <OverTheYears tree={tree} />
      <PropertyFacts tree={tree} />
      <TreeTags tree={tree} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: SPACE.l },
  block: { marginHorizontal: SPACE.l, marginTop: SPACE.m },
  button: { flexGrow: 1 },
});
