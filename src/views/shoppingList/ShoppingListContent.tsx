import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { DisplayFormat } from '../../types';
import { OUT_OF_DATE_TEXT, type Report } from '../../utils/report';
import { buildShoppingList, formatLineCost, type ShoppingLine } from '../../utils/shoppingList';
import { Notice, RowCard, SectionHeader } from '../components';
import { SCROLL_CONTENT_STYLE } from '../theme';
import { ShoppingRow } from './ShoppingRow';
import { TotalCard } from './TotalCard';

interface ShoppingListContentProps {
  report: Report;
  format: DisplayFormat;
}

export function ShoppingListContent({ report, format }: ShoppingListContentProps) {
  const navigation = useNavigation();
  const projectId = report.project.id;
  const { stock, banding, owned, total, unplacedWarning } = buildShoppingList(report, format);
  const purchaseSections = [
    { title: 'Stock', lines: stock },
    { title: 'Edge banding', lines: banding },
  ].filter(({ lines }) => lines.length > 0);

  // The records of an out-of-date plan may have been deleted.
  function getPriceEditor({ id, stock: lineStock }: ShoppingLine): (() => void) | undefined {
    if (id === null || !report.isCurrent) return undefined;
    return lineStock
      ? () => navigation.navigate('StockForm', { projectId, stockItemId: id })
      : () => navigation.navigate('BandTypeForm', { format, bandTypeId: id });
  }

  return (
    <ScrollView contentContainerStyle={SCROLL_CONTENT_STYLE}>
      <View style={styles.summary}>
        {!report.isCurrent && (
          <Notice
            tone="warning"
            icon="update"
            title={OUT_OF_DATE_TEXT}
            message="The project has changed since this list was made. Optimize again before you buy."
          />
        )}
        {unplacedWarning !== null && (
          <Notice
            tone="warning"
            icon="alert-outline"
            title="This list is not complete"
            message={unplacedWarning}
          />
        )}
        {total && <TotalCard total={total} />}
        {!total && unplacedWarning === null && (
          <Notice
            tone="success"
            icon="check-circle-outline"
            title="Nothing to buy"
            message="Offcuts from your rack cover every part."
          />
        )}
      </View>
      {purchaseSections.map(({ title, lines }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <RowCard>
            {lines.map(line => (
              <ShoppingRow
                key={String(line.id)}
                line={line}
                cost={formatLineCost(line, format)}
                onEditPrice={getPriceEditor(line)}
              />
            ))}
          </RowCard>
        </Fragment>
      ))}
      {owned.length > 0 && (
        <>
          <SectionHeader title="Already owned" detail="From the offcut rack" />
          <RowCard>
            {owned.map(line => (
              <ShoppingRow key={line.id} line={line} />
            ))}
          </RowCard>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ summary: { gap: 12 } });
