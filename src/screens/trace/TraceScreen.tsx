import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';

import { type Artwork } from '../../document/artwork';
import { type DesignId } from '../../document/design';
import { type NodeId } from '../../document/node';
import { type Editor } from '../../editor/editor';
import { isPhotoNode } from '../../editor/image/cropGeometry';
import { insertTrace, insertTraceOverPhoto } from '../../editor/image/imageActions';
import { Screen } from '../../ui/components/Screen';
import { useApp } from '../../ui/contexts/AppContext';
import { CropStep } from './CropStep';
import { PreviewStep } from './PreviewStep';
import { SourceStep } from './SourceStep';
import { useTraceSource } from './useTraceSource';

export function TraceScreen() {
  const { designId, nodeId } = useLocalSearchParams<{ designId: DesignId; nodeId?: NodeId }>();
  const session = useApp().sessions.getSession(designId);
  if (!session) return <Redirect href="/" />;
  return (
    <Screen>
      <TraceSteps editor={session.editor} nodeId={nodeId} />
    </Screen>
  );
}

const TraceSteps = observer(function TraceSteps({
  editor,
  nodeId,
}: {
  editor: Editor;
  nodeId?: NodeId;
}) {
  const node = nodeId === undefined ? null : (editor.document.design.nodes[nodeId] ?? null);
  const { source, openFile, clearSource } = useTraceSource(isPhotoNode(node) ? node : null);
  if (source.status !== 'open')
    return <SourceStep isLoading={source.status === 'loading'} onPick={openFile} />;

  const { store, photoNode } = source;
  if (!store.inputImage) return <CropStep store={store} onChangeImage={clearSource} />;

  async function acceptArtwork(artwork: Artwork) {
    if (photoNode) insertTraceOverPhoto(editor, artwork, photoNode, store.cropRect);
    else await insertTrace(editor, artwork);
    router.back();
  }
  return <PreviewStep store={store} inputImage={store.inputImage} onAccept={acceptArtwork} />;
});
