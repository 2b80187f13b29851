export default ['ALTER TABLE sessions ADD importedComments TEXT'];
