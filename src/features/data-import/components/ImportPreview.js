import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { reportError } from '../../../services/errorReporting';
import { useSession } from '../../../services/hooks';
import { SkeletonList } from '../../../shared/components/SkeletonList';
import { useUnloadWarning } from '../../../shared/hooks/useUnloadWarning';
import { PlainScreen } from '../../../shared/layout/PlainScreen';
import { spacing } from '../../../shared/theme';
import { useToast } from '../../../shared/toasts/ToastProvider';
import { ProgressCard } from '../../records/components/ProgressCard';
import { useTask } from '../../records/useTask';
import { applyImportPlan, getPlanContext, listPendingItems } from '../applyImportPlan';
import { PlanList } from './PlanList';

/** Shows what `planImport(context)` would do, and does it once the user confirms. */
export function ImportPreview({ planImport, header, onCancel }) {
  const navigation = useNavigation();
  const session = useSession();
  const showToast = useToast();
  const { isRunning, runTask } = useTask('The import stopped');
  const [result, setResult] = useState(null);
  const [progress, setProgress] = useState(null);
  const plan = result?.planImport === planImport ? result.plan : null;
  const hasPendingItems = plan !== null && listPendingItems(plan).length > 0;
  useUnloadWarning(isRunning);

  useEffect(() => {
    let isCurrent = true;
    planImport(getPlanContext(session.store)).then(
      (newPlan) => isCurrent && setResult({ planImport, plan: newPlan }),
      reportError,
    );
    return () => {
      isCurrent = false;
    };
  }, [planImport, session]);

  async function confirmImport() {
    // Edits may have arrived from another device since the preview was planned.
    await applyImportPlan(await planImport(getPlanContext(session.store)), session, setProgress);
    showToast({ message: 'Import finished' });
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Surgeons' });
  }

  const footerActions = [
    { label: 'Cancel', isDisabled: isRunning, onPress: onCancel },
    {
      label: plan && !hasPendingItems ? 'Nothing new' : 'Import',
      icon: Check,
      isDisabled: !hasPendingItems,
      isLoading: isRunning,
      onPress: () => runTask(confirmImport),
    },
  ];
  return (
    <PlainScreen title="Preview" footerActions={footerActions}>
      {isRunning && progress ? (
        <ProgressCard label="Importing" {...progress} style={styles.progress} />
      ) : (
        <PlanList plan={plan} header={header} footer={plan ? null : <SkeletonList />} />
      )}
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  progress: { margin: spacing.lg },
});
