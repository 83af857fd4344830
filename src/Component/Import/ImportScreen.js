import { useState } from 'react';
import Banner from '../../Control/Banner';
import SyncBanner from '../../Control/SyncBanner';
import PreviewPage from './Page/PreviewPage';
import ProgressPage from './Page/ProgressPage';
import ResultPage from './Page/ResultPage';
import StartPage from './Page/StartPage';
import { IMPORT_KINDS } from './importKinds';
import { useImport } from './useImport';

/** The optional route param `kindName` is a key of IMPORT_KINDS. */
const ImportScreen = ({ route, navigation }) => {
  const [kindName, setKindName] = useState(
    route.params?.kindName ?? 'customers',
  );
  const kind = IMPORT_KINDS[kindName];
  const { transfer, preview, result, failure, ...actions } = useImport(kind);

  const changeKind = name => {
    actions.resetImport();
    setKindName(name);
  };

  const banner = failure ? (
    <Banner tone="danger" icon="alert-circle-outline" {...failure} />
  ) : (
    <SyncBanner />
  );

  if (transfer) {
    return <ProgressPage {...transfer} />;
  }
  if (result) {
    return (
      <ResultPage
        kind={kind}
        fileName={preview.request.file.fileName}
        report={result}
        onRestart={actions.resetImport}
        onDone={navigation.goBack}
      />
    );
  }
  if (preview) {
    return (
      <PreviewPage
        {...preview}
        kind={kind}
        banner={banner}
        onChangeGst={actions.setPricesIncludeGst}
        onChooseFile={actions.chooseFile}
        onConfirm={actions.confirmImport}
      />
    );
  }
  return (
    <StartPage
      kindName={kindName}
      banner={banner}
      onChangeKind={changeKind}
      onChooseFile={actions.chooseFile}
    />
  );
};

export default ImportScreen;
