import { LIMITS, type Picture } from '@bonsai/domain';
import { use, useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { WaitForContext } from '@/components/form/use-preparations';
import { Icon } from '@/components/icons/Icon';
import { Row } from '@/components/Layout';
import { Meta } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE, themedStyles } from '@/core/theme';
import { useChoosePictures } from './choose-pictures';
import { PhotoImage } from './PhotoImage';

export function PicturesField(): ReactNode {
  const styles = useStyles();
  const { field, fieldState } = useController<{ pictures: Picture[] }, 'pictures'>({
    name: 'pictures',
  });
  const { value: pictures, onChange } = field;
  const room = LIMITS.recordPhotos - pictures.length;
  const { getValues } = useFormContext<{ pictures: Picture[] }>();
  const waitFor = use(WaitForContext);
  const [preparing, setPreparing] = useState(false);

  // The sheet can be closed meanwhile, so the form is asked what it holds by the time they are ready.
  const add = useChoosePictures(
    room,
    (added) => onChange([...getValues('pictures'), ...added]),
    (work) => {
      const end = (): void => setPreparing(false);
      setPreparing(true);
      work.then(end, end);
      waitFor(work);
    },
  );
  return (
    <Field
      label={`Photos (${pictures.length} of ${LIMITS.recordPhotos})`}
      problem={fieldState.error?.message}
    >
      <Row gap="s" wrap>
        {pictures.map((picture, index) => (
          <View key={picture.storagePath}>
            <PhotoImage photo={{ uploadState: 'pending', ...picture }} style={styles.picture} />
            <Touchable
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onChange(pictures.filter((other) => other !== picture))}
              style={styles.corner}
            >
              <View style={styles.cross}>
                <Icon name="close" size={16} colour="onPhoto" />
              </View>
            </Touchable>
          </View>
        ))}
        {room > 0 && (
          <Button
            look="outline"
            icon="photo"
            label="Add photo"
            disabled={preparing}
            onPress={add}
          />
        )}
      </Row>
      {preparing && <Meta>Photos are on their way. Saving waits for them.</Meta>}
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  picture: { width: 112, height: 112, borderRadius: RADIUS.input },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: SPACE.xs,
  },
  cross: { padding: SPACE.xs, borderRadius: RADIUS.round, backgroundColor: palette.photoShade },
}));
