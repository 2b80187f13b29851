import {observer} from 'mobx-react';
import Field from '../../components/common/field';
import Page from '../../components/common/page';
import UnsavedBanner from '../../components/common/unsaved_banner';
import FormHeader from '../../components/header/form_header';
import {t} from '../../locales/i18n';
import {
  needsPremiumToCreate,
  saveProject,
  useProjectForm,
} from '../../stores/use_cases/projects';

export default observer(function ProjectForm({navigation, route}) {
  const {editedId, parentId = null} = route.params ?? {};
  const form = useProjectForm({editedId, parentId});

  async function save() {
    if (!form) {
      return;
    }
    // A browser can come here by its address, past the check on Projects.
    if (!form.original && !parentId && (await needsPremiumToCreate())) {
      navigation.replace('Premium', {forNewProject: true});
    } else if (await saveProject(form, parentId)) {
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
