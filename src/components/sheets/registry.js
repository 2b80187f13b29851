import {registerSheet} from 'react-native-actions-sheet';
import WhoseSheet from '../feedback/whose_sheet';
import FilterSheet from '../filters/filter_sheet';
import AddSectionsSheet from '../outline/add_sections_sheet';
import RenumberSheet from '../outline/renumber_sheet';
import SectionDraftsSheet from '../outline/section_drafts_sheet';
import ColumnsSheet from '../table/columns_sheet';
import ActionsSheet from './actions_sheet';
import ChoiceSheet from './choice_sheet';
import QuestionSheet from './question_sheet';
import TextSheet from './text_sheet';

const SHEETS = {
  actions: ActionsSheet,
  addSections: AddSectionsSheet,
  filter: FilterSheet,
  choice: ChoiceSheet,
  columns: ColumnsSheet,
  question: QuestionSheet,
  renumber: RenumberSheet,
  sectionDrafts: SectionDraftsSheet,
  text: TextSheet,
  whose: WhoseSheet,
};

// The key gives fresh state to a sheet that opens again as soon as it closes.
for (const [id, Content] of Object.entries(SHEETS)) {
  registerSheet(id, ({payload}) => (
    <Content key={payload.key} {...payload.props} />
  ));
}
