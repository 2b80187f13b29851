import {observer} from 'mobx-react';
import Field from '../../components/common/field';
import Page from '../../components/common/page';
import UnsavedBanner from '../../components/common/unsaved_banner';
import FormHeader from '../../components/header/form_header';
import {liveRow} from '../../db/core/rows';
import {createProject, isAtFreeLimit} from '../../db/projects';
import {t} from '../../locales/i18n';
import {readOnce} from '../../stores/changes';
import {textForm} from '../../stores/models/TextForm';
import Premium from '../../stores/Premium';
import {useForm} from '../../stores/use_form';

const Form = textForm('projects', ['title', 'description']);

export default observer(function ProjectForm({navigation, route}) {
  const {editedId, parentId = null} = route.params ?? {};
  const form = useForm(
    Form,
    `project:${editedId ?? `in ${parentId}`}`,
    async tx => ({
      original: editedId ? await liveRow(tx, 'projects', editedId) : null,
    }),
  );

  async function save() {
    // A browser can come here by its address, past the check on Projects.
    if (
      form &&
      !form.original &&
      !parentId &&
      !Premium.is_unlocked &&
      (await readOnce(isAtFreeLimit))
    ) {
      return navigation.replace('Premium');
    }
    const done = await form?.submit(tx =>
      form.original
        ? form.saveEdits(tx)
        : createProject(tx, {...form.changes, parentId}),
    );
    if (done) {
      navigation.goBack();
    }
  }

  const newTitle = parentId ? 'projects.form.newSub' : 'projects.form.new';
  return (
    <>
      <FormHeader
        title={t(editedId ? 'projects.form.edit' : newTitle)}
        onSave={save}
      />
      {form && (
        <>
          <Page>
            <Field
              autoFocus
              label={t('projects.form.title')}
              onReturn={save}
              {...form.bind('title')}
            />
            <Field
              isTall
              label={t('projects.form.description')}
              {...form.bind('description')}
            />
          </Page>
          <UnsavedBanner form={form} />
        </>
      )}
    </>
  );
});
