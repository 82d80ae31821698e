import {dayInIndia, REPORT_NAMES} from '@pumpsetu/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslator} from '../../../i18n';
import {Screen, useRouter, useIsWide} from '../../../shared';
import {ExportButton} from '../../exports';
import {ReportFilters} from '../components/ReportFilters';
import {ReportPicker, ReportSidebar} from '../components/ReportMenu';
import {ReportView} from '../components/ReportView';
import {getSelectedPeriod} from '../reports.utils';

export function ReportsScreen(params: ScreenParams['Reports']): ReactElement {
  const {t} = useTranslator();
  const router = useRouter();
  const isWide = useIsWide();
  const report =
    REPORT_NAMES.find(name => name === params.report) ?? REPORT_NAMES[0];
  const period = getSelectedPeriod(report, params, dayInIndia(new Date()));
  const query = {...period.range, branchId: params.branchId};

  function selectReport(name: string): void {
    router.setParams({report: name});
  }

  return (
    <Screen
      title={t('nav.Reports')}
      layout="list"
      actions={
        <ExportButton name="report" request={{params: {report}, query}} />
      }>
      <View style={styles.layout}>
        {isWide && <ReportSidebar value={report} onChange={selectReport} />}
        <ReportView
          key={report}
          name={report}
          query={query}
          controls={
            <>
              {!isWide && (
                <ReportPicker value={report} onChange={selectReport} />
              )}
              <ReportFilters period={period} branchId={params.branchId} />
            </>
          }
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({layout: {flex: 1, flexDirection: 'row'}});
