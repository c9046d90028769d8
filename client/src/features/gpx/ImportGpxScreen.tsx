import { MAX_GPX_MEGABYTES } from '@bendline/core/gpx/gpx-error';
import FileUp from 'lucide-react-native/icons/file-up';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { GpxPreviewCard } from './GpxPreviewCard';
import { useGpxFiles, type GpxFile } from './use-gpx-files';

function GpxFileCard({ file }: { file: GpxFile }) {
  if (file.status === 'ready') return <GpxPreviewCard fileName={file.fileName} content={file.content} />;
  if (file.status === 'failed') return <Banner tone="danger" title={file.fileName} message={file.message} />;
  return (
    <Card className="gap-3 p-4">
      <Text variant="smallStrong" numberOfLines={1}>
        Reading {file.fileName}
      </Text>
      <ProgressBar label={`Reading ${file.fileName}`} fraction={file.fraction} />
    </Card>
  );
}

export function ImportGpxScreen() {
  const { files, chooseFiles } = useGpxFiles();

  return (
    <Screen>
      <Header title="Import GPX" isModal />
      <ScreenScrollView>
        {files.length === 0 && (
          <EmptyState
            icon={FileUp}
            title="Bring your roads along"
            message={`Add rides from another app or a sat nav, or a planned route to follow. Each GPX file can be up to ${MAX_GPX_MEGABYTES} MB.`}
            action={{ label: 'Choose files', onPress: chooseFiles }}
          />
        )}
        {files.map((file) => (
          <GpxFileCard key={file.id} file={file} />
        ))}
      </ScreenScrollView>
      {files.length > 0 && (
        <ScreenFooter>
          <Button label="Choose more files" icon={FileUp} variant="secondary" onPress={chooseFiles} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
