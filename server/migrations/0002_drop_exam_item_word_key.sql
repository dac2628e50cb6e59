ALTER TABLE "exam_items" DROP CONSTRAINT "exam_items_word_id_words_id_fk";
